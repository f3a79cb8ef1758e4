import { useDeferredValue, type PropsWithChildren } from 'react';

/** Lets a tap be answered first, and then renders its children without blocking the next one. */
export function AfterFirstFrame({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
