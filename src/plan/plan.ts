import * as v from 'valibot';

import { LIMIT_BYTES, UNITS } from '../amounts/units';
import { countSchema, dateSchema, instantSchema, wholeNumberSchema } from '../storage/storedJson';

export const MODES = ['adaptive', 'fixed'] as const;
export const CARRIER_FIGURES = ['left', 'used'] as const;
export const LAST_RENEWAL_DAY = 31;
export const MAX_PACK_DAYS = 90;
export const MAX_RESERVE_PERCENT = 50;

const amountSchema = wholeNumberSchema(1, LIMIT_BYTES);

/** Ids rise across all kinds of entry, so they also tell which of two was made first. */
const entrySchema = v.object({ id: countSchema, date: dateSchema, bytes: countSchema });

/** `bytes` is what the carrier said, and `gapBytes` what that adds to the phone's count. */
const carrierMatchSchema = v.object({
  ...entrySchema.entries,
  figure: v.picklist(CARRIER_FIGURES),
  gapBytes: v.pipe(v.number(), v.safeInteger()),
});

/** Renews every `days` days instead of monthly. A renewal after `confirmedOn` is still a guess. */
const packSchema = v.object({
  days: wholeNumberSchema(1, MAX_PACK_DAYS),
  renewsOn: dateSchema,
  confirmedOn: dateSchema,
});

const listOf = <Item extends v.GenericSchema>(item: Item) => v.optional(v.array(item), []);

export const planSchema = v.object({
  amountBytes: amountSchema,
  displayUnit: v.picklist(UNITS),
  renewalDay: wholeNumberSchema(1, LAST_RENEWAL_DAY),
  mode: v.picklist(MODES),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** The local date of `createdAt`, which can be a day off its date in UTC. */
  setUpOn: dateSchema,

  pack: v.nullish(packSchema, null),
  topUps: listOf(entrySchema),
  bigDays: listOf(entrySchema),
  carrierMatches: listOf(carrierMatchSchema),
  rollover: v.optional(v.boolean(), false),
  carriedOverrides: listOf(entrySchema),
  reservePercent: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_RESERVE_PERCENT)), 0),
  freeApps: listOf(v.object({ packageName: v.string(), label: v.string() })),
  /** Changes with the list, so that a day counted under another list can be told. */
  freeListId: v.optional(v.number(), 0),
  /** Oldest first: each amount was in force until the day before `until`. */
  earlierAmounts: listOf(v.object({ until: dateSchema, bytes: amountSchema })),
});

export type Plan = v.InferOutput<typeof planSchema>;
export type Entry = v.InferOutput<typeof entrySchema>;
export type CarrierMatch = v.InferOutput<typeof carrierMatchSchema>;
export type PlanChange = Partial<
  Omit<Plan, 'createdAt' | 'updatedAt' | 'setUpOn' | 'freeListId' | 'earlierAmounts'>
>;

export function isFreeApp(plan: Pick<Plan, 'freeApps'>, packageName: string | null): boolean {
  return plan.freeApps.some((app) => app.packageName === packageName);
}
