import { MB, roundAmount, roundDifference } from '../amounts/units';
import type { Words } from '../i18n/words';
import type { Budget } from './budget';

const ON_PACE_BYTES = 0.05 * MB;

/** The wording that the screens, the widgets and the alerts share. */
export function describeBudget(budget: Budget, { t, format }: Words) {
  const { leftTodayBytes, cycleLeftBytes, paceBytes, standing } = budget;
  const unit = budget.plan.displayUnit;
  const isOver = leftTodayBytes < 0;
  const isPlanOver = cycleLeftBytes < 0;
  const pace = Math.abs(paceBytes) < ON_PACE_BYTES ? 'on' : paceBytes > 0 ? 'over' : 'under';

  return {
    isOver,
    ringAmount: isOver ? roundDifference(leftTodayBytes, unit) : roundAmount(leftTodayBytes),
    /** Said where the ring alone would mislead. */
    note:
      standing === 'within'
        ? null
        : t(`standing.${standing}`, { amount: format.amount(cycleLeftBytes) }),
    cycleSide: isPlanOver ? 'over' : 'left',
    cycleLeftAmount: isPlanOver
      ? format.difference(cycleLeftBytes, unit)
      : format.amount(cycleLeftBytes),
    pace,
    paceText: t(`pace.${pace}`, { amount: format.difference(paceBytes, unit) }),
  } as const;
}

/** Why tomorrow's target is what it is. */
export function describeTomorrow(budget: Budget, { t, format }: Words): string {
  const count = budget.cycle.daysLeft - 1;
  if (count === 0) return t('outlook.renews');
  if (budget.standing === 'planUsedUp') {
    return t('outlook.usedUp', { date: format.date(budget.cycle.end) });
  }
  if (budget.plan.mode === 'fixed') return t('outlook.fixed');
  return t(budget.standing === 'overTarget' ? 'outlook.spread' : 'outlook.saved', { count });
}
