import { useMemo } from 'react';

import { cycleBefore, cycleOn } from '../../src/calendar/cycle';
import type { FreeAppChoice } from '../../src/plan/freeAppChoices';
import type { PlanChange } from '../../src/plan/plan';
import { usePlan, useToday } from '../../src/runtime/hooks';
import { useUidDays } from '../../src/usage/useDetails';
import { TargetPreview } from '../plan/TargetPreview';

/** Reads what the picked apps used, since no stored day has that apart yet. */
export function FreeAppsPreview({
  picked,
  change,
}: {
  picked: FreeAppChoice[];
  change: PlanChange;
}) {
  const plan = usePlan();
  const cycle = cycleOn(plan, useToday());
  const uids = useMemo(() => picked.flatMap(({ uid }) => uid ?? []), [picked]);
  const { value } = useUidDays(uids, { start: cycleBefore(plan, cycle).start, end: cycle.end });
  return <TargetPreview change={change} freeDays={value ?? null} />;
}
