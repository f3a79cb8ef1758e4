import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { GB } from '../../src/amounts/units';
import appsInUsage from '../fixtures/storage-with-apps-in-usage.json';
import beforeExtras from '../fixtures/storage-without-extras.json';
import { after, launch, openApp, openTab, press, shown, tap, type, wait } from '../support/app';
import { CHAT, phoneWith, used } from '../support/phone';

async function openSettings(options) {
  const phone = await openApp(options);
  await openTab('Settings');
  return phone;
}

afterEach(() => jest.restoreAllMocks());

test('“1,5” GB is stored exactly, and is the same after saving again', async () => {
  const phone = await openSettings();
  await type('plan-amount', ' 1,5 ');
  await tap('plan-save');
  expect(phone.stored('plan').amountBytes).toBe(1_610_612_736);
  await press(/Fixed/, 'radio');
  await tap('plan-save');
  expect(phone.stored('plan')).toMatchObject({ amountBytes: 1_610_612_736, mode: 'fixed' });
});

test('unsaved edits outlast a visit to another tab, and change nothing there', async () => {
  await openSettings({ now: '2027-04-01T12:00' });
  await type('plan-amount', '60');
  await openTab('Today');
  expect(shown('today-target')).toHaveTextContent('1.0 GB');
  await openTab('Settings');
  expect(shown('plan-amount')).toHaveDisplayValue('60');
  expect(shown('new-target')).toHaveTextContent('2.0 GB');
});

test('a failed save is shown as failed, and keeps both the old plan and what was typed', async () => {
  const phone = await openSettings({ now: '2027-04-01T12:00' });
  await type('plan-amount', '60');
  jest.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await tap('plan-save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  expect(phone.widget().targetTodayBytes).toBe(GB);

  await tap('plan-save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Saved/);
  expect(phone.stored('plan').amountBytes).toBe(60 * GB);
});

test('a plan that cannot be read is reported, and kept when a new one is saved', async () => {
  const phone = await openApp({ items: { plan: '{"version":1,"da' } });
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be read/);
  await type('plan-amount', '5');
  await tap('plan-save');
  expect(shown('cycle-left')).toHaveTextContent('5.0 GB left');
  expect(phone.storage.items['plan.unreadable']).toBe('{"version":1,"da');
});

test('storage that will not open is reported instead of starting afresh', async () => {
  const phone = phoneWith();
  const failing = jest.spyOn(phone.storage, 'getItem').mockRejectedValue(new Error('Locked'));
  await launch(phone);
  expect(screen.getByText('Couldn’t open your saved data')).toBeOnTheScreen();
  failing.mockRestore();
  await press('Try again');
  expect(shown('cycle-left')).toHaveTextContent('30.0 GB left');
});

test('what was stored before plan extras existed opens whole', async () => {
  const options = { now: '2027-01-08T12:10', zone: 'Europe/Berlin', fault: 'slow' };
  await openApp({ ...options, items: { ...beforeExtras } });
  expect(shown('today-left')).toHaveTextContent('16.0 MB over');
  expect(shown('cycle-left')).toHaveTextContent('10.1 GB left');

  await openTab('Settings');
  expect(shown('plan-amount')).toHaveDisplayValue('12.5');
  for (const text of ['Day 5 of each month', 'Iris · Dark', '1 alert is on']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await openTab('Statistics');
  await press(/Earlier cycles/);
  expect(screen.getAllByTestId('cycle-row').at(-1)).toHaveTextContent(/Oct 4, 2026700\.0 MB/);
});

test('what was stored with every extra, and the apps inside the usage, opens whole', async () => {
  const items = { ...appsInUsage };
  await openApp({ now: '2027-01-08T14:25', items, fault: 'slow' });
  expect(shown('today-target')).toHaveTextContent('696.0 MB');
  await openTab('Statistics');
  expect(shown('stat-total')).toHaveTextContent(/1\.3 GBof 22\.1 GB/);
  expect(screen.getAllByTestId('app-row')[0]).toHaveTextContent(/Streamly604\.1 MB46%/);
});

test('refused notifications are explained until they are allowed', async () => {
  const phone = await openSettings({ allowsNotifications: false });
  await press(/Alerts/);
  await press(/Plan used up/, 'switch');
  await press('Open notification settings');
  expect(phone.state.getState().systemScreen).toEqual({ name: 'notifications' });

  phone.state.setState({ allowsNotifications: true });
  await after(phone.resume);
  expect(screen.queryByText('Notifications are blocked')).toBeNull();
  expect(screen.getByRole('switch', { name: /Plan used up/ })).toBeChecked();
  expect(phone.state.getState().alertsOn).toBe(true);
});

test('a widget can be added, with directions where the launcher cannot be asked', async () => {
  const phone = await openSettings();
  await press(/Widgets/);
  await press('Add to home screen');
  expect(phone.state.getState().pinnedWidgets).toEqual(['ring']);

  phone.state.setState({ canPinWidgets: false });
  await press('Add to home screen');
  expect(screen.getByRole('alert')).toHaveTextContent(/Touch and hold/);
});

test('the widgets follow the accent and the language', async () => {
  const phone = await openSettings({ now: '2027-04-01T12:00' });
  await press(/Appearance/);
  await press('Harbor', 'radio');
  expect(phone.widget().colors).toMatchObject({
    light: { ring: '#17569B' },
    dark: { ring: '#9CC8FA' },
  });

  await press('Back');
  await press(/Language/);
  await press('Français', 'radio');
  expect(screen.getByText('Langue')).toBeOnTheScreen();
  expect(phone.widget().face.texts.amount).toBe('1,0 Go');
});

test('a hidden tab takes in a save and new colours, but asks Android for nothing', async () => {
  const phone = await openApp({ traffic: [used('2027-04-02', GB), used('2027-04-06', 2 * GB)] });
  await openTab('Statistics');
  await openTab('Settings');
  const readApps = jest.spyOn(phone.services.usage, 'readApps');
  await press(/Renews on/);
  await press('5', 'radio');
  await tap('plan-save');
  await press(/Appearance/);
  await press('Dark', 'radio');

  const total = screen.getByTestId('stat-total', { hidden: true });
  expect(total).toHaveTextContent(/2\.0 GB/);
  expect(total).toHaveStyle({ backgroundColor: '#181D1E' });
  expect(readApps).not.toHaveBeenCalled();
});

test('a slow save shows that it is under way, and keeps what is typed meanwhile', async () => {
  const phone = await openSettings();
  await type('plan-amount', '60');
  const slowly = () => new Promise((resolve) => setTimeout(resolve, 1000));
  jest.spyOn(phone.storage, 'setItem').mockImplementationOnce(slowly);
  await tap('plan-save');
  expect(shown('plan-save')).toBeDisabled();
  expect(screen.getByLabelText(/Loading/)).toBeOnTheScreen();
  await type('plan-amount', '65');
  await wait(1000);
  expect(screen.queryByLabelText(/Loading/)).toBeNull();
  expect(shown('plan-amount')).toHaveDisplayValue('65');
  await tap('plan-save');
  expect(phone.stored('plan').amountBytes).toBe(65 * GB);
});

test('an error in one screen shows a way back', async () => {
  const phone = await openSettings();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(phone.services.notifier, 'hasPermission').mockImplementation(() => {
    throw new Error('Broken');
  });
  await press(/Alerts/);
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
  await press('Back');
  expect(shown('plan-amount')).toHaveDisplayValue('30');
});

test('the back event closes a sheet', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openSettings();
  await press(/Renews on/);
  expect(screen.getByText('When does it renew?')).toBeOnTheScreen();
  await after(listen.mock.lastCall[1]);
  expect(screen.queryByText('When does it renew?')).toBeNull();
  expect(shown('plan-amount')).toBeOnTheScreen();
});

test('the keyboard event hides the tab bar and keeps Save', async () => {
  await openSettings();
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  await after(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  expect(screen.queryByRole('tab')).toBeNull();
  expect(shown('plan-save')).toBeOnTheScreen();
});

test('picked free apps promise no target until they are read, and are not dropped unasked', async () => {
  const phone = await openSettings({ traffic: [used('2027-04-05', 9 * GB, { app: CHAT })] });
  await press(/Plan extras/);
  await press(/Free apps/);
  phone.setFault('slow');
  await press('Chatter', 'checkbox');
  expect(screen.queryByTestId('new-target')).toBeNull();

  await press('Back');
  expect(screen.getByRole('alert')).toHaveTextContent(/Not saved yet/);
  await wait(3000);
  expect(shown('new-target')).toHaveTextContent('1.4 GB');
});

test.each([
  ['left', 2, '5'],
  ['used', 28, '25'],
])(
  'last cycle’s carrier figure for data %s can be corrected and removed',
  async (figure, said, typed) => {
    const match = { id: 1, date: '2027-03-30', figure, bytes: said * GB, gapBytes: 18 * GB };
    await openSettings({
      plan: { rollover: true, carrierMatches: [match] },
      traffic: [used('2027-03-01', 10 * GB)],
    });
    await press(/Plan extras/);
    await press('Show other cycles too');
    await tap('past-match');
    await type('sheet-amount', '31');
    expect(screen.queryAllByTestId('sheet-amount-error')).toHaveLength(figure === 'left' ? 1 : 0);
    await type('sheet-amount', typed);
    await tap('sheet-save');
    expect(screen.getByText('On · 5.0 GB carried into this cycle')).toBeOnTheScreen();

    await tap('past-match');
    await press('Remove');
    expect(screen.getByText('On · 20.0 GB carried into this cycle')).toBeOnTheScreen();
  },
);
