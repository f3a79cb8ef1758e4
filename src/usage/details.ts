import type { DateRange } from '../calendar/dates';
import type { AppList } from './appListStorage';
import { createLookup } from './lookup';
import type { DayTotal } from './source';

export function rangeKey({ start, end }: DateRange, zone: string): string {
  return `${start} ${end} ${zone}`;
}

/** What is read only when a screen asks for it. */
export function createDetails() {
  return {
    apps: createLookup<AppList>(),
    hours: createLookup<number[]>(),
    appDays: createLookup<DayTotal[]>(),
  };
}
