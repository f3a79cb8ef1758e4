import * as v from 'valibot';

import { totalBytes } from '../amounts/units';
import { cycleBefore, cycleOn } from '../calendar/cycle';
import { contains, type LocalDate } from '../calendar/dates';
import type { Moment } from '../calendar/moment';
import { entriesIn } from './entries';
import { planSchema, type CarrierMatch, type Plan, type PlanChange } from './plan';

const freeListOf = (plan: Plan | null) =>
  (plan?.freeApps ?? [])
    .map(({ packageName }) => packageName)
    .sort()
    .join();

/** All that a carrier match rested on. Amount and rollover edits leave ended cycles as they were. */
function basisOf(plan: Plan, match: CarrierMatch, today: LocalDate): string {
  const cycle = cycleOn(plan, match.date);
  const earlierTopUps = entriesIn(plan.topUps, cycle).filter(
    ({ date, id }) => date < match.date || (date === match.date && id < match.id),
  );
  const carried =
    plan.rollover && entriesIn(plan.carriedOverrides, cycle).map(({ bytes }) => bytes);
  const allowance = contains(cycle, today) && [plan.amountBytes, carried];
  const isRecounted = cycle.start >= cycleBefore(plan, cycleOn(plan, today)).start;
  return JSON.stringify([
    cycle,
    isRecounted && freeListOf(plan),
    totalBytes(earlierTopUps),
    allowance,
  ]);
}

/** The plan after a change. Throws rather than make one that could not be read back. */
export function changePlan(before: Plan | null, change: PlanChange, { now, today }: Moment): Plan {
  const updatedAt = new Date(now).toISOString();
  const plan = v.parse(planSchema, {
    createdAt: updatedAt,
    setUpOn: today,
    ...before,
    ...change,
    updatedAt,
  });

  if (freeListOf(plan) !== freeListOf(before)) plan.freeListId = Math.max(now, plan.freeListId + 1);
  // The same array, so that an unrelated edit does not render every app row again.
  else if (before) plan.freeApps = before.freeApps;
  if (!before) return plan;

  if (plan.amountBytes !== before.amountBytes) {
    const yesterdays = plan.earlierAmounts.find(({ until }) => until >= today);
    plan.earlierAmounts = [
      ...plan.earlierAmounts.filter(({ until }) => until < today),
      { until: today, bytes: yesterdays?.bytes ?? before.amountBytes },
    ];
  }
  plan.carrierMatches = plan.carrierMatches.filter(
    (match) => basisOf(plan, match, today) === basisOf(before, match, today),
  );
  return plan;
}

/** Whether a change takes a carrier match away as a side effect. */
export function clearsCarrierMatch(before: Plan, change: PlanChange, after: Plan): boolean {
  const kept = after.carrierMatches.map(({ id }) => id);
  const wanted = change.carrierMatches ?? before.carrierMatches;
  return wanted.some(({ id }) => !kept.includes(id));
}
