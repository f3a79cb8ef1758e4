import { leftOn, type LedgerDay } from '../../src/budget/ledger';
import { useWords } from '../../src/i18n/useWords';
import type { Words } from '../../src/i18n/words';
import type { Plan } from '../../src/plan/plan';
import { usePlan } from '../../src/runtime/hooks';
import { Caption } from '../ui/Text';

export function verdictOf(day: LedgerDay, { displayUnit }: Plan, { t, format }: Words): string {
  const left = leftOn(day);
  return t(left < 0 ? 'stats.overTarget' : 'stats.withinTarget', {
    amount: format.difference(left, displayUnit),
    target: format.amount(day.targetBytes),
  });
}

/** How a day stood against its target, in words as well as in colour. */
export function DayVerdict({ day }: { day: LedgerDay }) {
  const text = verdictOf(day, usePlan(), useWords());
  return <Caption color={leftOn(day) < 0 ? 'over' : 'secondary'}>{text}</Caption>;
}
