import { DAY_MS } from '../src/calendar/dates';
import { momentOf } from '../src/calendar/moment';
import { changePlan } from '../src/plan/changePlan';
import type { PlanChange } from '../src/plan/plan';
import { createPlanStorage } from '../src/plan/planStorage';
import { createBrowserPhone } from './phone/browserPhone';
import { createClock, hostZone } from './phone/clock';
import type { Phone, PhoneState } from './phone/phone';
import { sampleTraffic } from './phone/sampleTraffic';
import type { Traffic } from './phone/traffic';
import { SCENARIOS, type NamedScenario, type ScenarioName } from './scenarios';

const SAVED_PHONE_KEY = 'preview.phone';

/** Sample traffic is made again from its seed, so only what happened since needs keeping. */
interface SavedPhone {
  scenario: ScenarioName;
  startedAt: number;
  added: Traffic[];
  state: Partial<PhoneState>;
}

declare global {
  interface Window {
    gigadayScenario?: { plan?: PlanChange; access: PhoneState['access']; traffic: Traffic[] };
  }
}

async function storeIfNone({ services }: Phone, change: PlanChange | undefined, createdAt: number) {
  const plans = createPlanStorage(services);
  const { plan, planUnreadable } = await plans.load();
  if (!change || plan || planUnreadable) return;
  await plans.save(changePlan(null, change, momentOf({ ...services.clock, now: () => createdAt })));
}

function startScenario(scenario: ScenarioName): SavedPhone {
  const { startsAt, burstBytes, phone }: NamedScenario = SCENARIOS[scenario];
  const startedAt = startsAt ? Date.parse(startsAt) : Date.now();
  const at = new Date(startedAt).toISOString();
  return {
    scenario,
    startedAt,
    added: burstBytes ? [{ at, bytes: burstBytes, app: 'tethering' }] : [],
    state: { ...phone, clockOffsetMs: startsAt ? startedAt - Date.now() : 0 },
  };
}

function savedPhone(): SavedPhone {
  const asked = new URLSearchParams(location.search).get('scenario');
  if (asked && asked in SCENARIOS) {
    localStorage.clear();
    // Without the name in the address, a reload carries on instead of starting over.
    history.replaceState(null, '', location.pathname);
    return startScenario(asked as ScenarioName);
  }
  const text = localStorage.getItem(SAVED_PHONE_KEY);
  return text ? (JSON.parse(text) as SavedPhone) : startScenario('first-run');
}

/** The phone for this page: from `window.gigadayScenario`, the address, or the last visit. */
export async function bootPhone(): Promise<Phone> {
  const languageTags = [...navigator.languages];

  if (window.gigadayScenario) {
    const { plan, access, traffic } = window.gigadayScenario;
    const phone = createBrowserPhone(traffic, { access, languageTags });
    await storeIfNone(phone, plan, Date.now());
    return phone;
  }

  const saved = savedPhone();
  const { life, plan }: NamedScenario = SCENARIOS[saved.scenario];
  const sample = sampleTraffic(
    life,
    createClock(() => saved.startedAt, hostZone),
  );
  const phone = createBrowserPhone([...sample, ...saved.added], {
    ...saved.state,
    languageTags,
  });
  await storeIfNone(phone, plan, saved.startedAt - 40 * DAY_MS);

  function remember() {
    const state = { ...phone.state.getState(), systemScreen: null };
    localStorage.setItem(SAVED_PHONE_KEY, JSON.stringify({ ...saved, state }));
  }
  remember();
  phone.state.subscribe(remember);

  const addTraffic = phone.use;
  phone.use = (traffic) => {
    addTraffic(traffic);
    saved.added.push(traffic);
    remember();
  };
  return phone;
}
