import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { createRuntime } from '../src/runtime/createRuntime';
import { bootPhone } from './bootPhone';
import type { Phone } from './phone/phone';
import { Preview } from './preview/Preview';

declare global {
  interface Window {
    phone: Phone & { backgroundRefresh: () => Promise<void> };
  }
}

// On by default on Android. Without it, a tab that is left stays within reach of the keyboard.
enableScreens();

// As on Android, a field that is left takes its caret along. Chromium would seek one in every frame.
addEventListener('focusin', ({ target }) => {
  if (!(target instanceof HTMLInputElement)) getSelection()?.removeAllRanges();
});

const start = performance.now();

void bootPhone().then((phone) => {
  performance.measure('boot phone', { start });
  const runtime = createRuntime(phone.services);
  window.phone = Object.assign(phone, { backgroundRefresh: runtime.refreshInBackground });
  registerRootComponent(() => <Preview runtime={runtime} />);
});
