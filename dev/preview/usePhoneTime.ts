import { useSyncExternalStore } from 'react';

function onTick(listener: () => void) {
  const timer = setInterval(listener, 5000);
  const unsubscribe = window.phone.state.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The phone's wall clock, as `YYYY-MM-DDTHH:mm`. */
export function usePhoneTime(): string {
  const { clock } = window.phone.services;
  return useSyncExternalStore(onTick, () => clock.wallTime(clock.now()));
}
