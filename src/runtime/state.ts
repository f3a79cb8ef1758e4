import memoizeOne from 'memoize-one';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { budgetOf, type Budget } from '../budget/budget';
import { MINUTE_MS, type LocalDate } from '../calendar/dates';
import { momentOf, type Moment } from '../calendar/moment';
import { bestLanguage, type Language } from '../i18n/languages';
import type { Plan } from '../plan/plan';
import { DEFAULT_PREFERENCES, type Preferences } from '../preferences/preferences';
import type { Services } from '../services';
import type { Days } from '../usage/days';
import type { Usage } from '../usage/usageStorage';
import { datesBehindFigures, isCountedAlike } from '../usage/whatToRead';
import type { WidgetSnapshot } from '../widgets/snapshot';

const LIVE_FOR_MS = 30 * MINUTE_MS;

/** The phone's own settings, any of which can change while the app lives. */
interface Surroundings extends Moment {
  systemLanguage: Language;
  uses24HourClock: boolean;
}

export interface AppState extends Usage, Surroundings {
  storage: 'opening' | 'open' | 'failed';
  plan: Plan | null;
  planUnreadable: boolean;
  preferences: Preferences;
  reading: boolean;
  /** Whether this launch made the last read, with no refusal or failure since. */
  readThisLaunch: boolean;
  /** Counts the user's own refreshes, which ask again even for what seems unchanged. */
  fullReads: number;
  snapshot: WidgetSnapshot | null;
}

export type AppStore = StoreApi<AppState>;

export function surroundingsOf({ clock, device }: Services): Surroundings {
  return {
    ...momentOf(clock),
    systemLanguage: bestLanguage(device.languageTags()),
    uses24HourClock: device.uses24HourClock(),
  };
}

export function createAppStore(services: Services): AppStore {
  return createStore<AppState>(() => ({
    ...surroundingsOf(services),
    storage: 'opening',
    plan: null,
    planUnreadable: false,
    preferences: DEFAULT_PREFERENCES,
    days: {},
    lastRead: null,
    access: 'denied',
    everGranted: false,
    reading: false,
    readThisLaunch: false,
    fullReads: 0,
    snapshot: null,
  }));
}

export function selectLanguage({ preferences, systemLanguage }: AppState): Language {
  return preferences.language === 'system' ? systemLanguage : preferences.language;
}

export function figuresOf(plan: Plan, days: Days, today: LocalDate, zone: string) {
  const records = datesBehindFigures(plan, today).map((date) => days[date]);
  return {
    budget: records.every((day) => day?.zone === zone) ? budgetOf(plan, days, today) : null,
    upToDate: records.every((day) => day && isCountedAlike(day, plan, zone)),
  };
}

const latestFigures = memoizeOne(figuresOf);

function selectFigures({ plan, days, today, zone, lastRead, access }: AppState) {
  const readToday = lastRead?.today === today && lastRead.zone === zone;
  return plan && readToday && access === 'granted' ? latestFigures(plan, days, today, zone) : null;
}

/** Null until every day behind it was read, and today itself was read today in this zone. */
export function selectBudget(state: AppState): Budget | null {
  return selectFigures(state)?.budget ?? null;
}

export function selectAgeMs({ now, lastRead }: AppState): number {
  return now - (lastRead?.now ?? now);
}

export function selectIsLive(state: AppState): boolean {
  const age = selectAgeMs(state);
  const isRecent = state.readThisLaunch && age >= 0 && age <= LIVE_FOR_MS;
  return isRecent && selectFigures(state)?.upToDate === true;
}
