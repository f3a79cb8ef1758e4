import { startTransition, useEffect, useState, type PropsWithChildren } from 'react';

/** Lets a tap be answered first, and then renders its children without blocking the next one. */
export function AfterFirstFrame({ children }: PropsWithChildren) {
  return useFirstFrameDrawn() ? children : null;
}

export function useFirstFrameDrawn(): boolean {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDrawn(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return drawn;
}
