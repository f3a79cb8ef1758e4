import type { Budget } from '../../src/budget/budget';
import { describeTomorrow } from '../../src/budget/describe';
import { daysBetween } from '../../src/calendar/dates';
import { useWords } from '../../src/i18n/useWords';
import { InsightCard } from '../ui/InsightCard';

export function RunsOutCard({ budget: { runsOutOn, cycle } }: { budget: Budget }) {
  const { t, format } = useWords();
  if (!runsOutOn) return null;
  return (
    <InsightCard
      tone="warning"
      icon="hourglass-outline"
      title={t('outlook.runsOut', { date: format.date(runsOutOn) })}
      body={t('outlook.runsOutBody', { count: daysBetween(runsOutOn, cycle.end) })}
    />
  );
}

export function Outlook({ budget }: { budget: Budget }) {
  const words = useWords();
  const { t, format } = words;
  return (
    <>
      <InsightCard
        icon="sunny-outline"
        title={t('outlook.tomorrow', { amount: format.amount(budget.tomorrowTargetBytes) })}
        body={describeTomorrow(budget, words)}
      />
      <RunsOutCard budget={budget} />
      {budget.plan.freeApps.length > 0 && (
        <InsightCard
          icon="gift-outline"
          title={t('outlook.free', { amount: format.amount(budget.today.freeBytes) })}
          body={t('outlook.freeBody', {
            amount: format.amount(budget.freeBytes),
          })}
        />
      )}
    </>
  );
}
