import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { GB, MB } from '../../src/amounts/units';
import { MINUTE_MS } from '../../src/calendar/dates';
import { after, launch, openApp, openTab, press, shown, wait } from '../support/app';
import { CHAT, phoneWith, queriesDuring, runTask, setTime, used, VIDEO } from '../support/phone';

test.each([
  [
    'an unused plan',
    { now: '2027-04-01T12:00' },
    { 'today-left': '1.0 GB', 'today-used': '0.0 MB' },
  ],
  [
    'the last hour of a cycle',
    { now: '2027-04-30T23:00', traffic: [used('2027-04-05', 28 * GB)] },
    { 'cycle-days': '1 day until renewal', 'today-target': '2.0 GB' },
  ],
  [
    'a 50 MB plan',
    { now: '2027-04-01T12:00', plan: { amountBytes: 50 * MB, displayUnit: 'MB' } },
    { 'today-target': '1.7 MB' },
  ],
  [
    'a 5 GB day on a 10,000 GB plan',
    {
      now: '2027-04-01T12:00',
      plan: { amountBytes: 10_000 * GB },
      traffic: [used('2027-04-01', 5 * GB)],
    },
    { 'today-left': '328.3 GB', 'cycle-left': '9995.0 GB left' },
  ],
  [
    'a day spent mostly on Wi-Fi',
    { traffic: [used('2027-04-10', 595 * MB), used('2027-04-10', 3869 * MB, { network: 'wifi' })] },
    { 'today-used': '595.0 MB' },
  ],
  [
    'traffic that a VPN app is charged for too',
    { traffic: [used('2027-04-10', 100 * MB, { app: VIDEO, vpn: CHAT })] },
    { 'today-used': '100.0 MB' },
  ],
  [
    'an exceeded plan',
    { traffic: [used('2027-04-05', 30.5 * GB)] },
    { 'today-left': '0.0 MB', 'cycle-left': '0.5 GB over', 'cycle-pace': '20.5 GB over pace' },
  ],
])('Today has the right figures for %s', async (_, options, figures) => {
  await openApp(options);
  for (const [testID, text] of Object.entries(figures))
    expect(shown(testID)).toHaveTextContent(text);
});

test.each([
  ['12:00', 2],
  ['00:30', 3],
])('with a warm cache, opening Today at %s costs %i system queries', async (time, queries) => {
  const phone = phoneWith({ now: `2027-04-10T${time}` });
  await runTask(phone);
  phone.use(used('2027-04-10T00:10', MB, { app: VIDEO }));
  expect(await queriesDuring(phone, () => launch(phone))).toBe(queries);
  expect(shown('top-app')).toHaveTextContent(/Streamly1\.0 MB/);
});

test('an idle minute in view costs one query, and a minute out of view none', async () => {
  const phone = await openApp();
  expect(await queriesDuring(phone, () => wait(MINUTE_MS))).toBe(1);
  expect(await queriesDuring(phone, () => after(phone.leave, MINUTE_MS))).toBe(0);
});

test('at midnight the open app starts the new day by itself', async () => {
  await openApp({ now: '2027-04-20T23:59:30', traffic: [used('2027-04-20T23:50', 500 * MB)] });
  expect(shown('today-used')).toHaveTextContent('500.0 MB');
  await wait(30_000);
  expect(shown('today-used')).toHaveTextContent('0.0 MB');
  expect(shown('today-target')).toHaveTextContent('3.0 GB');
});

test('pulling to refresh reads the settled days of the cycle again', async () => {
  const phone = await openApp();
  phone.use(used('2027-04-03', 2 * GB));
  await after(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
  expect(shown('cycle-used')).toHaveTextContent('2.0 GB used');
});

describe('during a slow read', () => {
  async function reopenAt(time) {
    const phone = phoneWith({ traffic: [used('2027-04-10', GB)] });
    await runTask(phone);
    setTime(time);
    phone.use(used(time, GB));
    phone.setFault('slow');
    await launch(phone);
  }

  test('the last figures show as not live, with their age and a spinner', async () => {
    await reopenAt('2027-04-10T12:05');
    expect(shown('today-used')).toHaveTextContent('1.0 GB');
    expect(screen.getByText(/Not live · 5 min ago/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Refresh' })).toBeBusy();

    await wait(3000);
    expect(shown('today-used')).toHaveTextContent('2.0 GB');
    expect(screen.getByText(/Updated just now/)).toBeOnTheScreen();
  });

  test('yesterday’s figures do not stand in for today’s', async () => {
    await reopenAt('2027-04-11T09:00');
    expect(screen.queryByTestId('today-left')).toBeNull();
    expect(screen.getByText('Reading your usage…')).toBeOnTheScreen();
  });
});

test('revoking access shows the card, also after a restart, and erases nothing', async () => {
  const phone = await openApp({ traffic: [used('2027-04-05', 2 * GB)] });
  phone.setAccess('denied');
  await after(phone.resume);
  expect(shown('permission-card')).toHaveTextContent(/Usage access is off/);
  expect(screen.queryByTestId('today-used')).toBeNull();
  expect(phone.stored('usage').permission).toBe('denied');
  expect(phone.stored('usage').days).toContainEqual(
    expect.objectContaining({ date: '2027-04-05', bytes: 2 * GB }),
  );

  screen.unmount();
  await launch(phone);
  await press('Open Usage access settings');
  expect(shown('permission-card')).toBeOnTheScreen();
  phone.setAccess('granted');
  await after(phone.resume);
  expect(shown('cycle-used')).toHaveTextContent('2.0 GB used');
});

test('a failed read says so, and trying again clears it', async () => {
  const phone = await openApp({ fault: 'throws', traffic: [used('2027-04-10', GB)] });
  expect(shown('permission-card')).toHaveTextContent(/the read failed/);
  phone.setFault('none');
  await press('Try again');
  expect(shown('today-used')).toHaveTextContent('1.0 GB');
});

test('“Why this target” shows the sum, with no line for an extra that is off', async () => {
  await openApp({ now: '2027-04-21T12:00', traffic: [used('2027-04-05', 25 * GB)] });
  await press('Why this target');
  const expected = [
    'Your plan30.0 GB30,720.0 MB',
    'Used before today− 25.0 GB25,600.0 MB',
    'Left to share5.0 GB5120.0 MB',
    'Days left, counting today÷ 10',
    'Today’s target512.0 MB',
  ];
  const lines = screen.getAllByTestId('why-line');
  expect(lines).toHaveLength(expected.length);
  lines.forEach((line, index) => expect(line).toHaveTextContent(expected[index]));
});

test('a dismissed card stays away after a restart', async () => {
  const plan = { createdAt: '2027-04-10T11:00:00.000Z' };
  const phone = await openApp({ plan, traffic: [used('2027-04-05', 2 * GB)] });
  await press('Dismiss: 2.0 GB counted since Apr 1');
  await press('Dismiss: Know without opening the app');
  screen.unmount();
  await launch(phone);
  expect(shown('today-left')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Dismiss/ })).toBeNull();
});

test('a tap on a widget opens Today from wherever the app was left', async () => {
  const phone = await openApp();
  await openTab('Settings');
  await press(/About and privacy/);
  await after(phone.tapWidget);
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(screen.queryByText('No account', { includeHiddenElements: true })).toBeNull();
});

test('the background task costs one query even while Today is mounted', async () => {
  const phone = phoneWith();
  const runtime = await launch(phone);
  phone.use(used('2027-04-10', MB));
  expect(await queriesDuring(phone, () => after(runtime.refreshInBackground))).toBe(1);
  expect(shown('today-used')).toHaveTextContent('1.0 MB');
});
