import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { GB } from '../src/amounts/units';
import { after, openApp, openTab, press, shown, tap, type } from './support/app';
import { used, VIDEO } from './support/phone';

const tenDaysLeft = { now: '2027-04-21T12:00', traffic: [used('2027-04-05', 25 * GB)] };
const dayTen = { now: '2027-04-10T12:00', traffic: [used('2027-04-05', 12 * GB)] };

test('1. setup saves the plan and leads to Permission', async () => {
  const phone = await openApp({ plan: null, access: 'denied' });
  await type('plan-amount', '10');
  await press(/Renews on/);
  await press('5', 'radio');
  await tap('plan-save');

  expect(screen.getByText('Allow Usage access')).toBeOnTheScreen();
  expect(phone.stored('plan')).toMatchObject({
    amountBytes: 10_737_418_240,
    displayUnit: 'GB',
    renewalDay: 5,
    mode: 'adaptive',
  });
});

test('2. coming back without granting access says so, and does not show Today', async () => {
  const phone = await openApp({ access: 'denied' });
  await press('Open Usage access settings');
  expect(screen.queryByText('Usage access is still off')).toBeNull();
  await after(phone.resume);

  expect(screen.getByText('Usage access is still off')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('3. the adaptive target shares what is left over the days left', async () => {
  await openApp(tenDaysLeft);
  expect(shown('today-target')).toHaveTextContent('512.0 MB');
});

test('4. the fixed target is the plan over the cycle’s length', async () => {
  await openApp(tenDaysLeft);
  await openTab('Settings');
  await press(/Fixed/, 'radio');
  await tap('plan-save');
  await openTab('Today');
  expect(shown('today-target')).toHaveTextContent('1.0 GB');
});

test('5. over target, the ring is red and says by how much', async () => {
  await openApp({
    ...tenDaysLeft,
    traffic: [...tenDaysLeft.traffic, used('2027-04-21', 0.7 * GB)],
  });
  expect(shown('today-left')).toHaveTextContent('0.2 GB over');
  const ring = screen.getByTestId('today-ring', { includeHiddenElements: true });
  expect(ring.props.stroke.payload).toBe(processColor('#FF6B6B'));
});

// The check as written expects "2 days" on Feb 27, 2027. The renewal rule gives 1: see docs/budget.md.
test.each([
  ['2027-02-27', '1 day until renewal', 'Renews Feb 28'],
  ['2027-02-26', '2 days until renewal', 'Renews Feb 28'],
  ['2028-02-27', '2 days until renewal', 'Renews Feb 29'],
])('6. with renewal day 31, %s reads “%s”', async (date, daysLeft, renews) => {
  await openApp({ now: `${date}T12:00`, plan: { renewalDay: 31 } });
  expect(shown('cycle-days')).toHaveTextContent(daysLeft);
  expect(screen.getByText(renews)).toBeOnTheScreen();
});

test('7. pace compares the cycle’s use with an even split', async () => {
  await openApp(dayTen);
  expect(shown('cycle-pace')).toHaveTextContent('2.0 GB over pace');
});

test('8. the estimate is flagged when it is over the plan', async () => {
  await openApp(dayTen);
  await openTab('Statistics');
  expect(shown('stat-estimate')).toHaveTextContent(/36\.0 GB.*Over your plan/);
});

test('9. tethering is a row of its own', async () => {
  const traffic = [
    used('2027-04-05', 2 * GB, { app: 'tethering' }),
    used('2027-04-06', GB, { app: VIDEO }),
  ];
  await openApp({ traffic });
  await openTab('Statistics');

  const [first, second, ...rest] = screen.getAllByTestId('app-row');
  expect(first).toHaveTextContent(/Hotspot & tethering2\.0 GB/);
  expect(second).toHaveTextContent(/Streamly1\.0 GB/);
  expect(rest).toEqual([]);
});

test('10. two SIMs are counted together', async () => {
  await openApp({
    traffic: [used('2027-04-10', GB, { sim: 'A' }), used('2027-04-10', 2 * GB, { sim: 'B' })],
  });
  expect(shown('today-used')).toHaveTextContent('3.0 GB');
});

test('11. an amount of 0 gets an inline error, and Save is disabled', async () => {
  await openApp();
  await openTab('Settings');
  await type('plan-amount', '5');
  expect(shown('plan-save')).toBeEnabled();
  await type('plan-amount', '0');
  expect(shown('plan-amount-error')).toHaveTextContent('Enter an amount above 0.');
  expect(shown('plan-save')).toBeDisabled();
});

test('12. the widget shows the new target as soon as the plan is saved, even if reads are slow', async () => {
  const phone = await openApp(tenDaysLeft);
  expect(phone.widget().face.texts.target).toBe('Target 512.0 MB');
  phone.setFault('slow');
  await openTab('Settings');
  await type('plan-amount', '45');
  await tap('plan-save');

  expect(phone.widget().face.texts.target).toBe('Target 2.0 GB');
  expect(phone.stored('widget').targetTodayBytes).toBe(2 * GB);
});
