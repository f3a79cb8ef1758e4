import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { createAndroidServices, REFRESH_TASK } from './modules/gigaday-android';
import { createRuntime } from './src/runtime/createRuntime';

const services = createAndroidServices();
const runtime = services && createRuntime(services);

AppRegistry.registerHeadlessTask(REFRESH_TASK, () => async () => {
  // A task that rejects never reports its end, and would keep the phone awake until it times out.
  await runtime?.refreshInBackground().catch(console.warn);
});

registerRootComponent(function Root() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The task loads no screen.
  const { PhoneRoot }: typeof import('./app/PhoneRoot') = require('./app/PhoneRoot');
  return createElement(PhoneRoot, { runtime });
});
