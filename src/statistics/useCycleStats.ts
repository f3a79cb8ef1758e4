import { useMemo } from 'react';

import type { LocalDate } from '../calendar/dates';
import { useDays, usePlan, useToday } from '../runtime/hooks';
import { cycleStatsOf } from './cycleStats';

export function useCycleStats(date: LocalDate) {
  const plan = usePlan();
  const today = useToday();
  const days = useDays();
  return useMemo(() => cycleStatsOf(plan, days, today, date), [plan, days, today, date]);
}
