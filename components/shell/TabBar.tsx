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

type TabProps = (typeof TABS)[number] &
  Pick<BottomTabBarProps, 'navigation'> & { selected: boolean };

function Tab({ name, icon, selected, navigation }: TabProps) {
  const styles = useStyles();
  const { device } = useServices();
  const label = useWords().t(`tabs.${name}`);
  const color = selected ? 'onTabSelection' : 'onHeroSoft';
  return (
    <Tappable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      onPress={() => {
        device.tick();
        navigation.navigate(name);
      }}
      style={[layout.centered, styles.tab]}
    >
      <Icon name={icon} size={22} color={color} />
      <FitText variant="smallLabel" color={color}>
        {label}
      </FitText>
    </Tappable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const offset = useEased(state.index * TAB_WIDTH, 'slide');
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  if (useKeyboardShown()) return null;

  return (
    <View style={[styles.capsule, { bottom: insets.bottom + 14 }]}>
      <View role="tablist" style={styles.tabs}>
        <Animated.View style={[styles.selection, slide]} />
        {TABS.map((tab, index) => (
          <Tab key={tab.name} {...tab} selected={index === state.index} navigation={navigation} />
        ))}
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
