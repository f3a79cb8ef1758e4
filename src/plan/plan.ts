import * as v from 'valibot';

import { LIMIT_BYTES, UNITS } from '../amounts/units';
import { instantSchema, wholeNumberSchema } from '../storage/storedJson';

export const MODES = ['adaptive', 'fixed'] as const;
export const LAST_RENEWAL_DAY = 31;

export const planSchema = v.object({
  amountBytes: wholeNumberSchema(1, LIMIT_BYTES),
  displayUnit: v.picklist(UNITS),
  renewalDay: wholeNumberSchema(1, LAST_RENEWAL_DAY),
  mode: v.picklist(MODES),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Plan = v.InferOutput<typeof planSchema>;
export type PlanChange = Partial<Omit<Plan, 'createdAt' | 'updatedAt'>>;
