import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useEased } from '../../src/motion/useEased';
import { layout } from './layout';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props {
  size: number;
  thickness: number;
  fraction: number;
  color: string;
  trackColor: string;
  testID?: string;
}

export function Ring(props: PropsWithChildren<Props>) {
  const { size, thickness, fraction, color, trackColor, testID, children } = props;
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - thickness / 2, strokeWidth: thickness };
  const length = 2 * Math.PI * circle.r;

  // It drains from full to what is left, as the day's data does.
  const eased = useEased(fraction, 'fill', { from: fraction > 0 ? 1 : 0 });
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - eased.get()),
    strokeOpacity: eased.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} fill="none">
        <Circle {...circle} stroke={trackColor} />
        <AnimatedCircle
          {...circle}
          testID={testID}
          animatedProps={arc}
          stroke={color}
          strokeDasharray={[length, length]}
          strokeLinecap="round"
          transform={`rotate(-90 ${centre} ${centre})`}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, layout.centered, { padding: thickness + 9 }]}>
        {children}
      </View>
    </View>
  );
}
