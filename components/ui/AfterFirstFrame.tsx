import { startTransition, useEffect, useState, type PropsWithChildren } from 'react';

/** False from a change of subject until a frame has been drawn. */
export function useFrameDrawnSince(subject: string, before = subject): boolean {
  const [drawn, setDrawn] = useState(before);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDrawn(subject)));
    return () => cancelAnimationFrame(frame);
  }, [subject]);
  return drawn === subject;
}

/** Lets a tap be answered first, and then renders its children without blocking the next one. */
export function AfterFirstFrame({ children }: PropsWithChildren) {
  return useFrameDrawnSince('mounted', 'absent') ? children : null;
}
