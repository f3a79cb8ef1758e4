import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEased } from '../../src/motion/useEased';
import { useServices } from '../../src/runtime/hooks';
import { RADIUS } from '../../src/theme/metrics';
import { themedStyles } from '../../src/theme/theme';
import { MenuCard, type MenuCardProps } from './MenuCard';

const THUMB_TRAVEL = 18;

interface Props extends Pick<MenuCardProps, 'icon' | 'title' | 'subtitle'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole card is the switch, which makes one large target with one name. */
export function SwitchCard({ on, onChange, ...card }: Props) {
  const styles = useStyles();
  const { device } = useServices();
  const offset = useEased(on ? THUMB_TRAVEL : 0, 'toggle');
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <MenuCard
      {...card}
      role="switch"
      aria-checked={on}
      onPress={() => {
        device.tick();
        onChange(!on);
      }}
      trailing={
        <View style={[styles.track, on && styles.trackOn]}>
          <Animated.View style={[styles.thumb, on && styles.thumbOn, slide]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.soft,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onAccent },
}));
