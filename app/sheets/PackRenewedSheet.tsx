import { ChangeSheet } from '../../components/extras/ChangeSheet';
import { useWords } from '../../src/i18n/useWords';
import { usePlan, useToday } from '../../src/runtime/hooks';

export default function PackRenewedSheet() {
  const { t, format } = useWords();
  const { pack } = usePlan();
  const today = useToday();
  return (
    <ChangeSheet
      title={t('pack.renewedToday')}
      intro={t('pack.intro')}
      change={pack && { pack: { ...pack, renewsOn: today, confirmedOn: today } }}
      explain={({ cycle }) => t('renewal.next', { date: format.date(cycle.end) })}
    />
  );
}
