import type { Budget } from '../budget/budget';
import type { LocalDate } from '../calendar/dates';
import type { Words } from '../i18n/words';

/** From the mildest to the gravest. */
export const ALERT_KINDS = ['nearTarget', 'overTarget', 'nearPlan', 'planUsedUp'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** The day or cycle in which each alert last fired, or was outranked by one that did. */
export type AlertLog = Partial<Record<AlertKind, LocalDate>>;

const IS_CROSSED: Record<AlertKind, (budget: Budget) => boolean> = {
  nearTarget: ({ usedTodayBytes, today }) =>
    usedTodayBytes > 0 && usedTodayBytes >= Math.floor(0.8 * today.targetBytes),
  overTarget: ({ leftTodayBytes }) => leftTodayBytes < 0,
  nearPlan: ({ usedBytes, allowanceBytes }) =>
    usedBytes > 0 && usedBytes >= Math.floor(0.9 * allowanceBytes),
  planUsedUp: ({ standing }) => standing === 'planUsedUp',
};

export const isDaily = (kind: AlertKind) => kind === 'nearTarget' || kind === 'overTarget';

export function periodStartOf(kind: AlertKind, { today, cycle }: Budget): LocalDate {
  return isDaily(kind) ? today.date : cycle.start;
}

/** The gravest alert that is due, with every line that is crossed along with it. */
export function dueAlert(budget: Budget, switchedOn: readonly AlertKind[], log: AlertLog) {
  // Once the plan is used up, passing a target of nothing is no news.
  const hasTarget = budget.today.targetBytes > 0 || budget.standing !== 'planUsedUp';
  const crossed = ALERT_KINDS.filter(
    (kind) => (hasTarget || !isDaily(kind)) && IS_CROSSED[kind](budget),
  );
  const kind = crossed.findLast(
    (each) => switchedOn.includes(each) && log[each] !== periodStartOf(each, budget),
  );
  return kind ? { kind, crossed } : null;
}

export function alertText(kind: AlertKind, budget: Budget, { t, format }: Words): string {
  return t(`alerts.text.${kind}`, {
    used: format.amount(isDaily(kind) ? budget.usedTodayBytes : budget.usedBytes),
    limit: format.amount(isDaily(kind) ? budget.today.targetBytes : budget.allowanceBytes),
    over: format.difference(budget.leftTodayBytes, budget.plan.displayUnit),
    date: format.date(budget.cycle.end),
  });
}
