import { screen } from '@testing-library/react-native';

import { GB, MB } from '../../src/amounts/units';
import { after, launch, openApp, openTab, press, shown, tap, wait } from '../support/app';
import { CHAT, phoneWith, queriesDuring, runTask, setTime, used, VIDEO } from '../support/phone';

const traffic = [used('2027-03-01', 3 * GB, { app: CHAT }), used('2027-04-05', GB, { app: VIDEO })];

function expectRows(...patterns) {
  const rows = screen.queryAllByTestId('app-row');
  expect(rows).toHaveLength(patterns.length);
  rows.forEach((row, index) => expect(row).toHaveTextContent(patterns[index]));
}

test.each(['12:00', '00:30'])(
  'opening Statistics at %s costs one system query, and going back to it none',
  async (time) => {
    const phone = await openApp({ now: `2027-04-10T${time}`, traffic });
    expect(await queriesDuring(phone, () => openTab('Statistics'))).toBe(1);
    expect(await queriesDuring(phone, () => openTab('Today'))).toBe(0);
    expect(await queriesDuring(phone, () => openTab('Statistics'))).toBe(0);
  },
);

test('the figures do not wait for the apps', async () => {
  const phone = await openApp({ traffic });
  phone.setFault('slow');
  await openTab('Statistics');
  expect(shown('stat-total')).toHaveTextContent(/1\.0 GB/);
  expect(
    screen.getByLabelText('Monday, Apr 5, 1.0 GB, Within the 1.2 GB target'),
  ).toBeOnTheScreen();
  expectRows();
});

test('switching cycles during a slow read never shows one cycle’s apps under the other', async () => {
  const phone = await openApp({ traffic });
  phone.setFault('slow');
  await openTab('Statistics');
  await wait(2000);
  await tap('show-last-cycle');
  await wait(1500);
  expectRows();
  await wait(1500);
  expectRows(/Chatter3\.0 GB/);
  expect(screen.queryByTestId('stat-estimate')).toBeNull();
  await press('This cycle', 'radio');
  expectRows(/Streamly1\.0 GB/);
});

test('what the device used beyond its apps is a row of its own', async () => {
  await openApp({
    traffic: [
      used('2027-04-05', 256 * MB, { app: VIDEO }),
      used('2027-04-05', 1792 * MB, { app: 'other-profile' }),
    ],
  });
  await openTab('Statistics');
  expect(shown('stat-total')).toHaveTextContent(/2\.0 GB/);
  expectRows(/Other profiles and system1\.8 GB/, /Streamly256\.0 MB/);
});

test('apps that add up to more than the device change no total', async () => {
  await openApp({ traffic: [used('2027-04-05', 100 * MB, { app: VIDEO, vpn: CHAT })] });
  await openTab('Statistics');
  expect(shown('stat-total')).toHaveTextContent(/100\.0 MB/);
  expectRows(/Streamly100\.0 MB/, /Chatter100\.0 MB/);
});

test('twins, nameless apps and names that look like markup all keep their rows', async () => {
  const label = '<b>{{count}}</b> $t(appName)';
  await openApp({
    traffic: [
      used('2027-04-05', 5 * MB, { app: VIDEO }),
      used('2027-04-05', 4 * MB, { app: { ...CHAT, label: 'Streamly' } }),
      used('2027-04-05', 3 * MB, { app: { uid: 10_003, hidden: true } }),
      used('2027-04-05', 2 * MB, { app: { uid: 10_004, packageName: 'example.odd', label } }),
      used('2027-04-05', MB, { app: 'removed' }),
    ],
  });
  await openTab('Statistics');
  expectRows(
    /Streamly5\.0/,
    /Streamly4\.0/,
    /Unnamed app 100033\.0/,
    /2\.0 MB/,
    /Removed apps1\.0/,
  );
  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('a last cycle without usage says so', async () => {
  await openApp();
  await openTab('Statistics');
  await tap('show-last-cycle');
  expect(screen.getByText('No data for that cycle')).toBeOnTheScreen();
});

test('a failed app list leaves the totals standing, and can be tried again', async () => {
  const phone = await openApp({ traffic });
  phone.setFault('throws');
  await openTab('Statistics');
  expect(shown('stat-total')).toHaveTextContent(/1\.0 GB/);
  phone.setFault('none');
  await press('Try again');
  expectRows(/Streamly1\.0 GB/);
});

test('a cycle that Android has forgotten keeps its total, and invents no apps', async () => {
  const phone = phoneWith({ traffic });
  await runTask(phone);
  setTime('2027-09-10T12:00');
  await launch(phone);
  await openTab('Statistics');
  await press(/Earlier cycles/);
  expect(screen.getByRole('button', { name: /Apr 1 – Apr 30/ })).toHaveTextContent(
    /Partly recorded/,
  );

  await press(/Mar 1 – Mar 31/);
  expect(shown('stat-total')).toHaveTextContent(/3\.0 GB/);
  expect(screen.getByText(/Android keeps these details/)).toBeOnTheScreen();
  expectRows();
});

test('the date when data runs out is on Today and on Statistics', async () => {
  await openApp({ traffic: [used('2027-04-05', 12 * GB)] });
  expect(screen.getByText('Data runs out on Apr 25')).toBeOnTheScreen();
  await openTab('Statistics');
  expect(screen.getByText('At this pace, that is 6 days before renewal.')).toBeOnTheScreen();
});

test('nothing can be exported while the days cannot be read', async () => {
  const phone = await openApp({ traffic });
  await openTab('Statistics');
  await press('Export as CSV');
  expect(screen.getByText('Each day’s use and target')).toBeOnTheScreen();
  phone.setAccess('denied');
  await after(phone.resume);
  expect(screen.queryByText('Each day’s use and target')).toBeNull();
});

test('the rows of a half-forgotten cycle still add up to its total', async () => {
  const phone = phoneWith({ traffic: [...traffic, used('2027-03-30', GB, { app: VIDEO })] });
  await runTask(phone);
  setTime('2027-05-25T12:00');
  await launch(phone);
  await openTab('Statistics');
  await press(/Earlier cycles/);
  await press(/Mar 1 – Mar 31/);
  expect(shown('stat-total')).toHaveTextContent(/4\.0 GB/);
  expectRows(/Too long ago to split by app3\.0 GB/, /Streamly1\.0 GB/);
});

test('a search outlasts a failed read that another tab met', async () => {
  const phone = await openApp({ traffic: [used('2027-04-02', GB, { app: VIDEO })] });
  await openTab('Statistics');
  await press('Search apps');
  await openTab('Today');
  for (const fault of ['throws', 'none']) {
    phone.setFault(fault);
    await after(phone.resume);
  }
  await openTab('Statistics');
  expect(screen.getByRole('button', { name: 'Close search' })).toBeOnTheScreen();
});
