import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../app/App';
import { createRuntime } from '../../src/runtime/createRuntime';
import { phoneWith, settle } from './phone';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 32, bottom: 20, left: 0, right: 0 },
};

/** A browser shows text anywhere, but on Android it is an error outside a `Text`. */
function strayTextIn(node) {
  if (typeof node === 'string') return [node];
  return node?.children && node.type !== 'Text' ? node.children.flatMap(strayTextIn) : [];
}

/** Does something, then lets the reads and renders that follow from it finish. */
export async function after(action, ms = 0) {
  await act(async () => {
    action?.();
    await settle(ms);
  });
  // A screen fills in over a few frames.
  for (let frame = 0; frame < 4; frame++) await act(() => settle(17));
  expect(strayTextIn({ children: [screen.toJSON()].flat() })).toEqual([]);
}

export const wait = (ms) => after(undefined, ms);

export async function launch(phone) {
  const runtime = createRuntime(phone.services);
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App runtime={runtime} />
    </SafeAreaProvider>,
  );
  await wait();
  return runtime;
}

export async function openApp(options) {
  const phone = phoneWith(options);
  await launch(phone);
  return phone;
}

export const shown = (testID) => screen.getByTestId(testID);
export const tap = (testID) => after(() => fireEvent.press(shown(testID)));
export const type = (testID, text) => after(() => fireEvent.changeText(shown(testID), text));
export const press = (name, role = 'button') =>
  after(() => fireEvent.press(screen.getAllByRole(role, { name })[0]));
export const openTab = (name) => press(name, 'tab');
