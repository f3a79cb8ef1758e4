import { cycleOn } from '../calendar/cycle';
import { momentOf } from '../calendar/moment';
import { createI18n } from '../i18n/createI18n';
import { changePlan, clearsCarrierMatch } from '../plan/changePlan';
import type { PlanChange } from '../plan/plan';
import { createPlanStorage } from '../plan/planStorage';
import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  type Preferences,
} from '../preferences/preferences';
import type { Services } from '../services';
import { createQueue } from '../storage/queue';
import { storedJson } from '../storage/storedJson';
import { createAppListStorage } from '../usage/appListStorage';
import { createDetails, rangeKey } from '../usage/details';
import { createUsageStorage } from '../usage/usageStorage';
import { createPublisher } from './publisher';
import { createRefresher } from './refresher';
import { createAppStore, selectLanguage, surroundingsOf } from './state';

export type Runtime = ReturnType<typeof createRuntime>;

/** The app without its screens. An entry builds one, and the screens and the task share it. */
export function createRuntime(services: Services) {
  const store = createAppStore(services);
  const details = createDetails();
  const planStorage = createPlanStorage(services);
  const usageStorage = createUsageStorage(services.storage);
  const appListStorage = createAppListStorage(services.storage);
  const preferenceStorage = storedJson(services.storage, 'preferences', preferencesSchema);
  const inTurn = createQueue();

  const i18n = createI18n(selectLanguage(store.getState()));
  const publish = createPublisher(services, store, i18n);

  const refresh = createRefresher(services, store, async () => {
    await Promise.all([publish(), saveUsage()]);
  });

  async function saveUsage() {
    const state = store.getState();
    const { plan, today, lastRead } = state;
    if (!plan) return;
    const key = rangeKey(cycleOn(plan, today), lastRead?.zone ?? state.zone);
    await appListStorage.save(details.apps.answers.getState()[key]?.value ?? null);
    await usageStorage.save(state, plan, today);
  }

  async function load() {
    const [plan, usage, appList, preferences] = await Promise.all([
      planStorage.load(),
      usageStorage.load(),
      appListStorage.load(),
      preferenceStorage.read(),
    ]);
    if (appList) {
      const key = rangeKey(appList.scope, appList.zone);
      details.apps.answers.setState({ [key]: { status: 'ready', value: appList, revision: '' } });
    }
    // Asked here too, so that access granted while the app was closed skips the Permission screen.
    const grantedMeanwhile =
      !usage.everGranted && (await services.usage.hasPermission().catch(() => false));
    store.setState({
      ...surroundingsOf(services),
      ...plan,
      ...usage,
      ...(grantedMeanwhile && { everGranted: true, access: 'granted' }),
      preferences: preferences.value ?? DEFAULT_PREFERENCES,
      storage: 'open',
    });
  }

  /** Loads what is stored, once. Until that has worked nothing is written, so nothing is lost. */
  function open(): Promise<boolean> {
    return inTurn(async () => {
      if (store.getState().storage !== 'open') {
        await load().catch(() => store.setState({ storage: 'failed' }));
      }
      return store.getState().storage === 'open';
    });
  }

  function saveInTurn<Outcome>(save: () => Promise<Outcome>): Promise<Outcome> {
    return inTurn(async () => {
      if (store.getState().storage !== 'open') throw new Error('The storage is not open');
      return save();
    });
  }

  return {
    services,
    store,
    details,
    i18n,
    open,
    refresh,

    async refreshInBackground(): Promise<void> {
      if (await open()) await refresh('background');
    },

    /** Shows a change only once it is stored. Rejects, with nothing changed, if it cannot be. */
    savePlan: (change: PlanChange) =>
      saveInTurn(async () => {
        const before = store.getState().plan;
        const plan = changePlan(before, change, momentOf(services.clock));
        await planStorage.save(plan);
        store.setState({ plan, planUnreadable: false });
        void publish();
        void refresh();
        return { clearedMatch: before !== null && clearsCarrierMatch(before, change, plan) };
      }),

    savePreferences: (change: (current: Preferences) => Partial<Preferences>) =>
      saveInTurn(async () => {
        const current = store.getState().preferences;
        const preferences = { ...current, ...change(current) };
        await preferenceStorage.write(preferences);
        store.setState({ preferences });
        void publish();
      }),
  };
}
