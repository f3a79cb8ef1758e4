import * as v from 'valibot';

import type { Moment } from '../calendar/moment';
import { planSchema, type Plan, type PlanChange } from './plan';

/** The plan after a change. Throws rather than make one that could not be read back. */
export function changePlan(before: Plan | null, change: PlanChange, { now }: Moment): Plan {
  const updatedAt = new Date(now).toISOString();
  return v.parse(planSchema, { createdAt: updatedAt, ...before, ...change, updatedAt });
}
