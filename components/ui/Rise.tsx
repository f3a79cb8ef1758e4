import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SECTION_STAGGER_MS } from '../../src/motion/timing';
import { useEased } from '../../src/motion/useEased';

interface Props extends ViewProps {
  order?: number;
  distance?: number;
}

/** Fades up into place, once, when it first appears. */
export function Rise({ order = 0, distance = 10, style, ...props }: Props) {
  const shown = useEased(1, 'slide', { from: 0, delayMs: order * SECTION_STAGGER_MS });
  const entrance = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: distance * (1 - shown.get()) }],
  }));
  return <Animated.View {...props} style={[style, entrance]} />;
}
