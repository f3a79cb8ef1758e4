import { ChangeSheet } from '../../components/extras/ChangeSheet';
import { withPackRenewed } from '../../src/budget/rollover';
import { useWords } from '../../src/i18n/useWords';
import { useDays, usePlan, useToday } from '../../src/runtime/hooks';

export default function PackRenewedSheet() {
  const { t, format } = useWords();
  const plan = usePlan();
  const days = useDays();
  const today = useToday();
  return (
    <ChangeSheet
      title={t('pack.renewedToday')}
      intro={t('pack.intro')}
      change={withPackRenewed(plan, days, today)}
      explain={({ cycle }) => t('renewal.next', { date: format.date(cycle.end) })}
    />
  );
}
