import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { addDays, singleDay, upToToday, type DateRange, type LocalDate } from '../calendar/dates';
import { midnightsOf } from '../calendar/moment';
import { useWords } from '../i18n/useWords';
import { useAppState, usePlan, useRuntime, useToday } from '../runtime/hooks';
import { selectIsLive } from '../runtime/state';
import { appRowsOf } from '../statistics/appRows';
import { deviceBytesIn, mayBeForgotten } from './days';
import { rangeKey } from './details';
import type { Answer, Lookup } from './lookup';

export const PERIOD_HOURS = Array.from({ length: 12 }, (_, index) => index * 2);

export interface Detail<Value> {
  /** `forgotten`: the days are too long ago for Android to still have their details. */
  status: Answer<Value>['status'] | 'forgotten';
  value?: Value;
  retry: () => void;
}

/**
 * Reads a detail of some days while its screen is in front. It waits for live totals and asks again
 * only when they change, so an unchanged phone costs no query.
 */
function useDetail<Value>(
  lookup: Lookup<Value>,
  range: DateRange,
  read: (deviceBytes: number) => Promise<Value>,
  subject = '',
): Detail<Value> {
  const key = useAppState(({ zone }) => rangeKey(range, zone) + subject);
  const deviceBytes = useAppState(({ days, today }) =>
    deviceBytesIn(days, upToToday(range, today)),
  );
  const revision = useAppState(({ fullReads }) => `${deviceBytes} ${fullReads}`);
  const isForgotten = useAppState(({ today }) => mayBeForgotten(addDays(range.end, -1), today));
  const canAsk = useAppState(selectIsLive) && !isForgotten;
  const answer = useStore(lookup.answers, (answers) => answers[key]);

  const ask = useCallback(() => {
    if (canAsk) void lookup.ask(key, revision, () => read(deviceBytes));
  }, [canAsk, lookup, key, revision, read, deviceBytes]);
  useFocusEffect(ask);

  if (isForgotten) return { status: 'forgotten', retry: ask };
  const status = answer?.revision === revision ? answer.status : 'loading';
  return { status, value: answer?.value, retry: ask };
}

export function useAppRows({ start, end }: DateRange) {
  const { services, details } = useRuntime();
  const words = useWords();
  const plan = usePlan();
  const today = useToday();

  const read = useCallback(
    async (deviceBytes: number) => {
      const elapsed = midnightsOf(services.clock, upToToday({ start, end }, today));
      return {
        scope: { start, end, deviceBytes },
        apps: await services.usage.readApps(...elapsed),
      };
    },
    [services, start, end, today],
  );
  const { value: list, ...detail } = useDetail(details.apps, { start, end }, read);
  const value = useMemo(
    () => list && appRowsOf(list, plan, today, words),
    [list, plan, today, words],
  );
  return { ...detail, value };
}

export function usePeriods(date: LocalDate) {
  const { services, details } = useRuntime();
  const read = useCallback(() => {
    const { clock, usage } = services;
    const starts = PERIOD_HOURS.map((hour) => clock.startOfHour(date, hour));
    const begun = starts.filter((start) => start <= clock.now());
    return usage.readPeriods([...begun, clock.startOfHour(addDays(date, 1), 0)]);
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
