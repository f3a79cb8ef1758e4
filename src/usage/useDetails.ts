import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { addDays, singleDay, upToToday, type DateRange, type LocalDate } from '../calendar/dates';
import { endOfDay, midnightsOf } from '../calendar/moment';
import { useWords } from '../i18n/useWords';
import { useAppState, usePlan, useRuntime, useToday } from '../runtime/hooks';
import { appRowsOf } from '../statistics/appRows';
import { deviceBytesIn, mayBeForgotten } from './days';
import { rangeKey } from './details';
import type { Answer, Lookup } from './lookup';
import { readAppList } from './readAppList';

export const PERIOD_HOURS = Array.from({ length: 12 }, (_, index) => index * 2);

export interface Detail<Value> {
  /** `forgotten`: the days are too long ago for Android to still have their details. */
  status: Answer<Value>['status'] | 'forgotten';
  value?: Value;
  retry: () => void;
}

/**
 * Reads a detail of some days when its screen comes to the front, and after each of the open app's
 * refreshes. It is read again only if the device total for those days has changed.
 */
function useDetail<Value>(
  lookup: Lookup<Value>,
  { start, end }: DateRange,
  read: () => Promise<Value>,
  subject = '',
): Detail<Value> {
  const { store } = useRuntime();
  const key = useAppState(({ zone }) => rangeKey({ start, end }, zone) + subject);
  const isForgotten = useAppState(({ today }) => mayBeForgotten(addDays(end, -1), today));
  const canAsk = useAppState(({ awaitsTotals }) => !awaitsTotals) && !isForgotten;
  const status = useStore(lookup.answers, (answers) => answers[key]?.status ?? 'loading');
  const value = useStore(lookup.answers, (answers) => answers[key]?.value);

  const ask = useCallback(() => {
    const { days, today, fullReads, awaitsTotals, readThisLaunch } = store.getState();
    if (!canAsk || awaitsTotals || !readThisLaunch) return;
    const deviceBytes = deviceBytesIn(days, upToToday({ start, end }, today));
    void lookup.ask(key, `${deviceBytes} ${fullReads}`, read);
  }, [store, canAsk, lookup, key, start, end, read]);
  useFocusEffect(ask);

  return isForgotten ? { status: 'forgotten', retry: ask } : { status, value, retry: ask };
}

export function useAppRows({ start, end }: DateRange) {
  const { services, store, details } = useRuntime();
  const words = useWords();
  const { freeApps } = usePlan();
  const today = useToday();

  const read = useCallback(
    () => readAppList(services, store.getState().days, { start, end }, today),
    [services, store, start, end, today],
  );
  const { value: list, ...detail } = useDetail(details.apps, { start, end }, read);
  const value = useMemo(() => list && appRowsOf(list, freeApps, words), [list, freeApps, words]);
  return { ...detail, value };
}

export function usePeriods(date: LocalDate) {
  const { services, details } = useRuntime();
  const read = useCallback(() => {
    const { clock, usage } = services;
    const starts = PERIOD_HOURS.map((hour) => clock.startOfHour(date, hour));
    const begun = starts.filter((start) => start <= clock.now());
    return usage.readPeriods([...begun, endOfDay(clock, date)]);
  }, [services, date]);
  return useDetail(details.hours, singleDay(date), read);
}

/** `uids` has to keep its identity between renders. */
export function useUidDays(uids: number[], { start, end }: DateRange) {
  const { services, details } = useRuntime();
  const read = useCallback(
    () => services.usage.readUidDaily(uids, ...midnightsOf(services.clock, { start, end })),
    [services, uids, start, end],
  );
  return useDetail(details.appDays, { start, end }, read, ` ${uids.join()}`);
}
