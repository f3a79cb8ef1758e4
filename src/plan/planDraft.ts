import {
  parseAmount,
  parseNumber,
  toTyped,
  type AmountProblem,
  type NumberMarks,
} from '../amounts/typed';
import type { Unit } from '../amounts/units';
import { MAX_PACK_DAYS, MAX_RESERVE_PERCENT, type Plan } from './plan';

export type RenewalChoice = Pick<Plan, 'renewalDay' | 'pack'>;
type PlanBasics = Pick<Plan, 'amountBytes' | 'displayUnit' | 'mode'> & RenewalChoice;

/** The fields of the plan form that were touched. The others follow the stored plan. */
export interface PlanEdits {
  amountText?: string;
  unit?: Unit;
  renewal?: RenewalChoice;
  mode?: Plan['mode'];
}

interface PlanDraft extends Required<PlanEdits> {
  amountProblem?: AmountProblem;
  /** Null while the form is invalid. */
  basics: PlanBasics | null;
  isChanged: boolean;
}

const fingerprint = ({ amountBytes, displayUnit, mode, renewalDay, pack }: PlanBasics) =>
  [amountBytes, displayUnit, mode, renewalDay, pack?.days, pack?.renewsOn].join();

export function planDraftOf(plan: Plan | null, edits: PlanEdits, marks: NumberMarks): PlanDraft {
  const {
    amountText = plan ? toTyped(plan.amountBytes, plan.displayUnit, marks) : '',
    unit = plan?.displayUnit ?? 'GB',
    renewal = { renewalDay: plan?.renewalDay ?? 1, pack: plan?.pack ?? null },
    mode = plan?.mode ?? 'adaptive',
  } = edits;
  const { value, problem } = parseAmount(amountText, unit, marks);
  const basics = problem ? null : { amountBytes: value, displayUnit: unit, mode, ...renewal };
  const isChanged = !plan || !basics || fingerprint(basics) !== fingerprint(plan);
  return { amountText, unit, renewal, mode, amountProblem: problem, basics, isChanged };
}

/** A pack's typed length, or null unless it is a whole number of days within the limit. */
export function parsePackDays(typed: string, marks: NumberMarks): number | null {
  const { value = 0 } = parseNumber(typed, marks);
  return Number.isInteger(value) && value >= 1 && value <= MAX_PACK_DAYS ? value : null;
}

/** A typed percentage to two decimals, with or without its sign, or null if it is out of range. */
export function parseReservePercent(typed: string, marks: NumberMarks): number | null {
  const { value } = parseNumber(typed.replace('%', ''), marks);
  return value !== undefined && value <= MAX_RESERVE_PERCENT ? Number(value.toFixed(2)) : null;
}
