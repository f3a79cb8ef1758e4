import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useWords } from '../../src/i18n/useWords';
import { Button } from '../ui/Button';
import { FullScreenState } from './FullScreenState';
import { PausedWhenHidden } from './PausedWhenHidden';
import { Themed } from './Themed';

function BrokenScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <FullScreenState
      icon="bandage-outline"
      title={t('errors.screen.title')}
      body={t('errors.screen.body')}
    >
      <Button label={t('common.tryAgain')} onPress={() => resetErrorBoundary()} />
      {navigation.canGoBack() && (
        <Button kind="tinted" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
    </FullScreenState>
  );
}

/** Keeps a screen's errors and renders to itself. */
export function ScreenBoundary({ children }: PropsWithChildren) {
  return (
    <PausedWhenHidden>
      <Themed>
        <ErrorBoundary FallbackComponent={BrokenScreen}>{children}</ErrorBoundary>
      </Themed>
    </PausedWhenHidden>
  );
}
