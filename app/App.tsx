import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PlanEditsProvider } from '../components/plan/PlanEdits';
import { FullScreenState } from '../components/shell/FullScreenState';
import { Themed } from '../components/shell/Themed';
import { ToastProvider } from '../components/shell/Toast';
import { Button } from '../components/ui/Button';
import { LargeTextProvider } from '../components/ui/LargeText';
import { layout } from '../components/ui/layout';
import { useWords } from '../src/i18n/useWords';
import type { Runtime } from '../src/runtime/createRuntime';
import { RuntimeContext, useAppState, useRuntime } from '../src/runtime/hooks';
import { watchWhileVisible } from '../src/runtime/watchWhileVisible';
import { useColors, useScheme } from '../src/theme/theme';
import { Navigator } from './Navigator';

function Launch() {
  const { services, open, refresh } = useRuntime();
  const { t } = useWords();
  const storage = useAppState((state) => state.storage);

  useEffect(() => void open(), [open]);
  useEffect(() => {
    if (storage !== 'opening') services.lifecycle.reveal();
    if (storage === 'open') return watchWhileVisible(services, () => void refresh());
  }, [storage, services, refresh]);

  if (storage === 'opening') return null;
  if (storage === 'open') return <Navigator />;
  return (
    <FullScreenState
      icon="file-tray-outline"
      title={t('errors.storage.title')}
      body={t('errors.storage.body')}
    >
      <Button label={t('common.tryAgain')} onPress={() => void open()} />
    </FullScreenState>
  );
}

function Window() {
  const scheme = useScheme();
  const colors = useColors();

  useEffect(() => void setBackgroundColorAsync(colors.canvas), [colors]);

  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <GestureHandlerRootView style={[layout.fill, { backgroundColor: colors.canvas }]}>
        {/* An edge-to-edge window is not resized for the keyboard, so the whole app makes room. */}
        <KeyboardAvoidingView role="main" behavior="padding" style={layout.fill}>
          <LargeTextProvider>
            <ToastProvider>
              <PlanEditsProvider>
                <Launch />
              </PlanEditsProvider>
            </ToastProvider>
          </LargeTextProvider>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </>
  );
}

/** The whole app, on whichever phone its runtime was given. It needs safe-area insets above it. */
export function App({ runtime }: { runtime: Runtime }) {
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <Themed>
          <Window />
        </Themed>
      </I18nextProvider>
    </RuntimeContext>
  );
}
