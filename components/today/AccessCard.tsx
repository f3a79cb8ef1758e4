import { useNavigation } from '@react-navigation/native';

import { useWords } from '../../src/i18n/useWords';
import { useAppState, useRuntime } from '../../src/runtime/hooks';
import { Button, TextButton } from '../ui/Button';
import { StateCard } from '../ui/StateCard';

/** Takes the place of the figures when access is off, or a read failed. */
export function AccessCard() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { services, refresh } = useRuntime();
  const cause = useAppState(({ access }) => (access === 'failed' ? 'failed' : 'denied'));
  const reading = useAppState((state) => state.reading);
  const settings = { label: t('permission.open'), onPress: () => services.usage.openSettings() };

  return (
    <StateCard
      testID="permission-card"
      tone="warning"
      icon={cause === 'failed' ? 'alert-circle-outline' : 'lock-closed-outline'}
      title={t(`access.${cause}.title`)}
      body={t(`access.${cause}.body`)}
    >
      {cause === 'failed' ? (
        <>
          <Button label={t('common.tryAgain')} busy={reading} onPress={() => void refresh()} />
          <TextButton {...settings} />
        </>
      ) : (
        <>
          <Button {...settings} />
          <TextButton label={t('accessHelp.title')} onPress={() => navigate('AccessHelp')} />
        </>
      )}
    </StateCard>
  );
}
