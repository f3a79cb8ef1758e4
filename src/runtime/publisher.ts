import type { i18n as I18n } from 'i18next';
import * as v from 'valibot';

import { createAlertSender } from '../alerts/alertSender';
import { wordsFor, type Words } from '../i18n/words';
import type { Services } from '../services';
import { createQueue } from '../storage/queue';
import { storedJson } from '../storage/storedJson';
import { buildSnapshot } from '../widgets/buildSnapshot';
import {
  lookAround,
  selectAwaitsRecount,
  selectBudget,
  selectIsLive,
  selectLanguage,
  type AppState,
  type AppStore,
} from './state';

/** Carries the current figures out of the app, to the widgets and the alerts. */
export function createPublisher(services: Services, store: AppStore, i18n: I18n) {
  const enqueue = createQueue();
  const sendAlert = createAlertSender(services);
  const storedSnapshot = storedJson(services.storage, 'widget', v.unknown());

  async function updateWidgets(state: AppState, words: Words) {
    // A widget would show such figures as live, so it keeps its last ones until the read.
    if (selectAwaitsRecount(state)) return;
    const snapshot = buildSnapshot(state, services.clock, words);
    store.setState({ snapshot });
    await Promise.allSettled([services.widgets.publish(snapshot), storedSnapshot.write(snapshot)]);
  }

  return () =>
    enqueue(async () => {
      const state = lookAround(services, store);
      const words = wordsFor(i18n, selectLanguage(state), state.uses24HourClock);
      const budget = selectIsLive(state) ? selectBudget(state) : null;
      const { alerts } = state.preferences;

      // None may hold up another. A widget that misses an update keeps its figures and shows their age.
      await Promise.allSettled([
        updateWidgets(state, words),
        budget && sendAlert(budget, alerts, words),
        services.widgets.setAlertsOn(alerts.length > 0),
      ]);
    });
}
