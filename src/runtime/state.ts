import memoizeOne from 'memoize-one';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { budgetOf, type Budget } from '../budget/budget';
import { MINUTE_MS, type LocalDate } from '../calendar/dates';
import { momentOf, type Moment } from '../calendar/moment';
import { bestLanguage, type Language } from '../i18n/languages';
import type { Plan } from '../plan/plan';
import { DEFAULT_PREFERENCES, type Preferences } from '../preferences/preferences';
import type { Services } from '../services';
import { unsettleAfter, type Days } from '../usage/days';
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
  /** Whether the open app is waiting for new totals, which its details should not run ahead of. */
  awaitsTotals: boolean;
  /** Whether this launch made the last read, with no refusal or failure since. */
  readThisLaunch: boolean;
  /** The first day that the last read brought up to date. Unsettled ones before it may be short. */
  readFrom: LocalDate | null;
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
    awaitsTotals: false,
    readThisLaunch: false,
    readFrom: null,
    fullReads: 0,
    snapshot: null,
  }));
}

/** Every look at the clock goes through here, so that none misses that it was set back. */
export function lookAround(services: Services, store: AppStore): AppState {
  const surroundings = surroundingsOf(services);
  store.setState(({ days }) => ({ ...surroundings, days: unsettleAfter(days, surroundings.now) }));
  return store.getState();
}

export function selectLanguage({ preferences, systemLanguage }: AppState): Language {
  return preferences.language === 'system' ? systemLanguage : preferences.language;
}

export function figuresOf(
  plan: Plan,
  days: Days,
  today: LocalDate,
  zone: string,
  readFrom = today,
) {
  const dates = datesBehindFigures(plan, today);
  const isUpToDate = (date: LocalDate) => {
    const day = days[date];
    return day && isCountedAlike(day, plan, zone) && (day.settled || date >= readFrom);
  };
  return {
    budget: dates.every((date) => days[date]?.zone === zone) ? budgetOf(plan, days, today) : null,
    upToDate: dates.every(isUpToDate),
  };
}

const latestFigures = memoizeOne(figuresOf);

function selectFigures({ plan, days, today, zone, lastRead, readFrom, access }: AppState) {
  const readToday = lastRead?.today === today && lastRead.zone === zone;
  if (!plan || !readToday || access !== 'granted') return null;
  return latestFigures(plan, days, today, zone, readFrom ?? today);
}

/** Null until every day behind it was read, and today itself was read today in this zone. */
export function selectBudget(state: AppState): Budget | null {
  return selectFigures(state)?.budget ?? null;
}

/** True from a save until its read, if the figures rest on days that the new plan counts otherwise. */
export function selectAwaitsRecount(state: AppState): boolean {
  return selectFigures(state)?.upToDate === false;
}

export function selectAgeMs({ now, lastRead }: AppState): number {
  return now - (lastRead?.now ?? now);
}

export function selectIsLive(state: AppState): boolean {
  const age = selectAgeMs(state);
  const isRecent = state.readThisLaunch && age >= 0 && age <= LIVE_FOR_MS;
  return isRecent && selectFigures(state)?.upToDate === true;
}
