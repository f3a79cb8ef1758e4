import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { PRESSED_SCALE, TIMING } from '../../src/motion/timing';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export function Tappable({ style, ...props }: TappableProps) {
  const pressed = useSharedValue(0);
  const feedback = useAnimatedStyle(() => ({
    opacity: 1 - 0.15 * pressed.get(),
    transform: [{ scale: 1 - (1 - PRESSED_SCALE) * pressed.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => pressed.set(withTiming(1, TIMING.press))}
      onPressOut={() => pressed.set(withTiming(0, TIMING.toggle))}
      style={[style, feedback]}
    />
  );
}
