import { MINUTE_MS } from '../calendar/dates';
import { endOfDay, momentOf } from '../calendar/moment';
import type { Services, Unsubscribe } from '../services';

/** Refreshes now, on each return to the foreground, and each minute and midnight while in view. */
export function watchWhileVisible(
  { clock, lifecycle }: Services,
  refresh: () => void,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setVisible(visible: boolean) {
    clearTimeout(timer);
    if (!visible) return;
    refresh();
    const { now, today } = momentOf(clock);
    const untilMidnight = endOfDay(clock, today) - now;
    timer = setTimeout(() => setVisible(true), Math.min(MINUTE_MS, untilMidnight));
  }

  setVisible(true);
  const unsubscribe = lifecycle.onVisibilityChange(setVisible);
  return () => {
    unsubscribe();
    setVisible(false);
  };
}
