import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type PropsWithChildren } from 'react';
import { createStore } from 'zustand/vanilla';

import { ScreenStoreContext, useRuntime } from '../../src/runtime/hooks';

/** Gives a screen its own view of the store, so that a read or a save renders only the one in front. */
export function PausedWhenHidden({ children }: PropsWithChildren) {
  const { store, services } = useRuntime();
  const [view] = useState(() => createStore(store.getState));

  useFocusEffect(
    useCallback(() => {
      let appIsVisible = true;
      const catchUp = () => appIsVisible && view.setState(store.getState(), true);
      const subscriptions = [
        store.subscribe(catchUp),
        services.lifecycle.onVisibilityChange((visible) => {
          appIsVisible = visible;
          // Deferred, so that the refresh on return has begun and no stale figure passes as live.
          void Promise.resolve().then(catchUp);
        }),
      ];
      catchUp();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [store, services, view]),
  );
  return <ScreenStoreContext value={view}>{children}</ScreenStoreContext>;
}
