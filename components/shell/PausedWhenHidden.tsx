import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { createStore } from 'zustand/vanilla';

import { ScreenStoreContext, useRuntime } from '../../src/runtime/hooks';
import { selectBudget } from '../../src/runtime/state';

/**
 * Gives a screen its own view of the store. A read or a save renders the screen in front at once,
 * the others when there is nothing else to do, and none while the app is out of sight.
 */
export function PausedWhenHidden({ children }: PropsWithChildren) {
  const { store, services } = useRuntime();
  const navigation = useNavigation();
  const [view] = useState(() => createStore(store.getState));
  const catchUp = useCallback(() => view.setState(store.getState(), true), [view, store]);

  useFocusEffect(catchUp);
  useEffect(() => {
    let appIsVisible = true;
    let idle: number | undefined;
    const stopWaiting = () => idle !== undefined && cancelIdleCallback(idle);

    function follow() {
      stopWaiting();
      if (!appIsVisible) return;
      if (navigation.isFocused()) catchUp();
      // A spell without figures would cost a hidden screen its scroll position and its search.
      else if (selectBudget(store.getState())) idle = requestIdleCallback(catchUp);
    }
    const endings = [
      stopWaiting,
      store.subscribe(follow),
      services.lifecycle.onVisibilityChange((visible) => {
        appIsVisible = visible;
        // Deferred, so that the refresh on return has begun and no stale figure passes as live.
        void Promise.resolve().then(follow);
      }),
    ];
    return () => endings.forEach((end) => end());
  }, [store, services, navigation, catchUp]);

  return <ScreenStoreContext value={view}>{children}</ScreenStoreContext>;
}
