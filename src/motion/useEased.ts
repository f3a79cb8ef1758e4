import { useEffect } from 'react';
import { useReducedMotion, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { TIMING } from './timing';

/** A shared value that eases to `target` whenever that changes, with no React render on the way. */
export function useEased(
  target: number,
  timing: keyof typeof TIMING,
  { from = target, delayMs = 0 } = {},
) {
  const value = useSharedValue(useReducedMotion() ? target : from);
  useEffect(() => {
    value.set(withDelay(delayMs, withTiming(target, TIMING[timing])));
  }, [value, target, timing, delayMs]);
  return value;
}
