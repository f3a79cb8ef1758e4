import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEased } from '../../src/motion/useEased';
import { RADIUS } from '../../src/theme/metrics';
import { themedStyles } from '../../src/theme/theme';

interface Props {
  label: string;
  fraction: number;
  tickFraction: number;
  isOver: boolean;
}

export function ProgressBar({ label, fraction, tickFraction, isOver }: Props) {
  const styles = useStyles();
  const eased = useEased(fraction, 'fill');
  const width = useAnimatedStyle(() => ({ width: `${eased.get() * 100}%` }));

  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <View style={[styles.track, styles.thick]}>
        <Animated.View style={[styles.fill, isOver && styles.over, width]} />
      </View>
      <View style={[styles.tick, { left: `${tickFraction * 100}%` }]} />
    </View>
  );
}

/** A thin bar that does not move, cheap enough for every row of a list. */
export function ShareBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View
        style={[styles.fill, fraction > 0 && styles.visible, { width: `${fraction * 100}%` }]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { height: 16, marginBottom: 6, justifyContent: 'center' },
  track: { height: 4, borderRadius: RADIUS.round, backgroundColor: colors.border },
  thick: { height: 8 },
  fill: { height: '100%', borderRadius: RADIUS.round, backgroundColor: colors.accent },
  visible: { minWidth: 4 },
  over: { backgroundColor: colors.overMark },
  tick: {
    position: 'absolute',
    width: 2,
    height: '100%',
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
