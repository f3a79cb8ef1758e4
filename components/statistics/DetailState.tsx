import { useWords } from '../../src/i18n/useWords';
import type { Detail } from '../../src/usage/useDetails';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LoadingCard, StateCard } from '../ui/StateCard';
import { Caption } from '../ui/Text';

interface Props {
  detail: Detail<readonly unknown[]>;
  emptyText?: string;
}

/** Stands in for a detail that has nothing to show, and is nothing itself once there is. */
export function DetailState({ detail: { status, value, retry }, emptyText }: Props) {
  const { t } = useWords();
  if (value?.length) return null;
  if (status === 'loading') return <LoadingCard text={t('common.loading')} />;
  if (status === 'failed') {
    return (
      <StateCard
        tone="warning"
        icon="alert-circle-outline"
        title={t('errors.detail.title')}
        body={t('errors.detail.body')}
      >
        <Button kind="tinted" label={t('common.tryAgain')} onPress={retry} />
      </StateCard>
    );
  }
  return (
    <Card>
      <Caption centered>{status === 'forgotten' ? t('stats.forgotten') : emptyText}</Caption>
    </Card>
  );
}
