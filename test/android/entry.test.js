import '@testing-library/react-native';

import { GB, MB } from '../../src/amounts/units';
import en from '../../src/i18n/locales/en.json';
import { phoneWith, settle, used } from '../support/phone';
import { coldStart } from './support/coldStart';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The screens are first loaded inside a test, and transforming them is slow without a cache.
jest.setTimeout(240_000);

async function launch(phone) {
  const { Root, splash } = coldStart(phone);
  // A cold start has its own React, so the renderer is loaded anew, which resets the fake clock.
  const now = Date.now();
  const { act, render } = require('@testing-library/react-native/pure');
  jest.setSystemTime(now);
  const screen = render(require('react').createElement(Root));
  for (let frame = 0; frame < 4; frame++) await act(() => settle(17));
  return { screen, splash };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => require('@testing-library/react-native/pure').cleanup());

test('the phone’s entry shows today’s figure from the native counters', async () => {
  const phone = phoneWith({ traffic: [used('2027-04-05', 9 * GB), used('2027-04-10', 200 * MB)] });
  const { screen, splash } = await launch(phone);
  expect(screen.getByTestId('today-left')).toHaveTextContent(/824\.0\sMB/);
  expect(phone.widget().leftTodayBytes).toBe(824 * MB);
  expect(splash.hide).toHaveBeenCalled();
});

test('a build without the module says so, shows no figure and takes the splash down', async () => {
  const { screen, splash } = await launch(null);
  expect(screen.getByText(en.errors.module.title)).toBeTruthy();
  expect(screen.queryByText(/\d\s*[MG]B/)).toBeNull();
  expect(splash.hide).toHaveBeenCalled();
});
