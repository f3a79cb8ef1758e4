import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenBoundary } from '../components/shell/ScreenBoundary';
import { TabBar } from '../components/shell/TabBar';
import { AfterFirstFrame } from '../components/ui/AfterFirstFrame';
import type { Routes, TabRoutes } from '../src/navigation/routes';
import { useAppState, useServices } from '../src/runtime/hooks';
import type { AppState } from '../src/runtime/state';
import { useColors } from '../src/theme/theme';
import PermissionScreen from './onboarding/PermissionScreen';
import SetupScreen from './onboarding/SetupScreen';
import { PAGES, SHEETS, TABS } from './screens';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

function selectStage({ plan, everGranted }: AppState) {
  if (!plan) return 'setup';
  return everGranted ? 'ready' : 'permission';
}

function OpenedByTap({ children }: PropsWithChildren) {
  return (
    <ScreenBoundary>
      <AfterFirstFrame>{children}</AfterFirstFrame>
    </ScreenBoundary>
  );
}

function Tabs() {
  // The chart's code is the largest, so it loads while the user reads Today.
  useEffect(() => {
    const idle = requestIdleCallback(() => TABS.forEach(({ getComponent }) => getComponent()));
    return () => cancelIdleCallback(idle);
  }, []);

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      detachInactiveScreens
    >
      {TABS.map((screen) => (
        <Tab.Screen
          key={screen.name}
          layout={screen.name === 'Today' ? ScreenBoundary : OpenedByTap}
          {...screen}
        />
      ))}
    </Tab.Navigator>
  );
}

export function Navigator() {
  const { lifecycle } = useServices();
  const { canvas, scrim } = useColors();
  const stage = useAppState(selectStage);
  const isStill = useReducedMotion();
  const container = useNavigationContainerRef<Routes>();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: canvas } }),
    [canvas],
  );

  useEffect(() => {
    if (stage !== 'ready') return;
    return lifecycle.onOpenToday(() =>
      container.navigate('Tabs', { screen: 'Today' }, { pop: true }),
    );
  }, [stage, lifecycle, container]);

  return (
    <NavigationContainer ref={container} theme={theme}>
      <Stack.Navigator
        screenLayout={ScreenBoundary}
        screenOptions={{ headerShown: false, animation: isStill ? 'none' : 'default' }}
      >
        {stage === 'setup' && <Stack.Screen name="Setup" component={SetupScreen} />}
        {stage === 'permission' && <Stack.Screen name="Permission" component={PermissionScreen} />}
        {stage === 'ready' && <Stack.Screen name="Tabs" component={Tabs} />}
        {stage === 'ready' &&
          PAGES.map((screen) => (
            <Stack.Screen key={screen.name} layout={OpenedByTap} {...screen} />
          ))}
        <Stack.Group
          navigationKey={stage}
          screenOptions={{
            presentation: 'transparentModal',
            animation: isStill ? 'none' : 'fade',
            contentStyle: { backgroundColor: scrim },
          }}
          screenLayout={OpenedByTap}
        >
          {SHEETS.map((screen) => (
            <Stack.Screen key={screen.name} {...screen} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
