import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useWords } from '../../src/i18n/useWords';
import { useEased } from '../../src/motion/useEased';
import type { TabRoutes } from '../../src/navigation/routes';
import { useServices } from '../../src/runtime/hooks';
import { RADIUS } from '../../src/theme/metrics';
import { themedStyles } from '../../src/theme/theme';
import { FitText } from '../ui/FitText';
import { Icon, type IconName } from '../ui/Icon';
import { useKeyboardShown } from '../ui/keyboard';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';

const TABS: { name: keyof TabRoutes; icon: IconName }[] = [
  { name: 'Today', icon: 'pie-chart-outline' },
  { name: 'Statistics', icon: 'bar-chart-outline' },
  { name: 'Settings', icon: 'settings-outline' },
];
const TAB_WIDTH = 94;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useWords();
  const { device } = useServices();
  const offset = useEased(state.index * TAB_WIDTH, 'slide');
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  if (useKeyboardShown()) return null;

  return (
    <View style={[styles.capsule, { bottom: insets.bottom + 14 }]}>
      <View role="tablist" style={styles.tabs}>
        <Animated.View style={[styles.selection, slide]} />
        {TABS.map(({ name, icon }, index) => {
          const selected = index === state.index;
          const color = selected ? 'onTabSelection' : 'onHeroSoft';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={selected}
              onPress={() => {
                device.tick();
                navigation.navigate(name);
              }}
              style={[layout.centered, styles.tab]}
            >
              <Icon name={icon} size={22} color={color} />
              <FitText variant="smallLabel" color={color}>
                {t(`tabs.${name}`)}
              </FitText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  capsule: {
    position: 'absolute',
    alignSelf: 'center',
    padding: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.tabBar,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  tabs: { flexDirection: 'row' },
  tab: { width: TAB_WIDTH, minHeight: 56, gap: 1, paddingHorizontal: 11, paddingVertical: 6 },
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TAB_WIDTH,
    borderRadius: RADIUS.round,
    backgroundColor: colors.tabSelection,
  },
}));
