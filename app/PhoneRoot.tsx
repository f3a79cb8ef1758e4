import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FullScreenState } from '../components/shell/FullScreenState';
import { createI18n } from '../src/i18n/createI18n';
import type { Runtime } from '../src/runtime/createRuntime';
import { App } from './App';

/** Only a developer meets this, in Expo Go or a stale build. */
function ModuleMissing() {
  const { t } = createI18n('en');
  useEffect(() => hideSplashScreen(), []);
  return (
    <FullScreenState
      icon="construct-outline"
      title={t('errors.module.title')}
      body={t('errors.module.body')}
    />
  );
}

export function PhoneRoot({ runtime }: { runtime: Runtime | null }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {runtime ? <App runtime={runtime} /> : <ModuleMissing />}
    </SafeAreaProvider>
  );
}
