import { Easing, type WithTimingConfig } from 'react-native-reanimated';

const easing = Easing.out(Easing.cubic);

/** Reanimated skips all of these when the system asks for reduced motion. */
export const TIMING = {
  press: { duration: 80, easing },
  toggle: { duration: 160, easing },
  slide: { duration: 260, easing },
  fill: { duration: 360, easing },
} satisfies Record<string, WithTimingConfig>;

export const PRESSED_SCALE = 0.975;
export const SECTION_STAGGER_MS = 45;
