const { test, expect, GB, appNamed } = require('./fixtures');

const video = appNamed('Streamly', 1);
const traffic = [
  { at: '2027-02-20T10:00Z', bytes: 4 * GB, app: video },
  { at: '2027-03-10T10:00Z', bytes: 6.2 * GB, app: 'tethering' },
  { at: '2027-04-05T09:00Z', bytes: 2.25 * GB, app: video },
  { at: '2027-04-05T20:30Z', bytes: 0.75 * GB, app: video, background: true },
  { at: '2027-04-21T08:00Z', bytes: 1.2 * GB, app: appNamed('=SUM(A1)', 2) },
];

const trafficOfApps = (length) =>
  Array.from({ length }, (_, index) => ({
    at: '2027-04-05T09:00Z',
    bytes: 1e7 - index,
    app: appNamed(`App number ${index + 1}.`, index),
  }));

test('a walk through Statistics: a day, an app, search, export and earlier cycles', async ({
  page,
  user,
}) => {
  const systemScreen = () => page.evaluate(() => window.phone.state.getState().systemScreen);
  await user.open(traffic);
  await expect(user.shown('top-app')).toContainText('=SUM(A1)1.2 GB');
  await user.openTab('Statistics');
  await expect(user.shown('stat-average')).toContainText('204.8 MB');
  await expect(user.shown('stat-busiest')).toContainText('3.0 GBMonday, Apr 5');
  await expect(page.getByRole('button', { name: /day, Apr \d+, [\d.]+ [MG]B/ })).toHaveCount(21);

  await expect(user.shown('chart').locator('svg path')).toHaveAttribute(
    'd',
    /^M[^L]+(L[^L]+){20}$/,
  );

  await user.press('Monday, Apr 5, 3.0 GB, 1.8 GB over');
  await user.press('See day');
  await expect(user.shown('day-total')).toContainText('3.0 GB');
  await expect(user.shown('chosen-bar')).toHaveText('08:00 – 10:002.3 GB');
  await user.press('20:00 – 22:00');
  await expect(user.shown('chosen-bar')).toContainText('768.0 MB');

  await user.shown('app-row').click();
  await expect(user.text('71% of your mobile data')).toBeVisible();
  await expect(user.shown('app-background')).toContainText('768.0 MB25%');
  await expect(user.shown('chosen-bar')).toHaveText('Monday, Apr 53.0 GB');
  await user.press('Open its settings');
  expect(await systemScreen()).toEqual({ name: 'appInfo', packageName: video.packageName });
  await user.press('Back to Gigaday');
  await user.press(/^Back$/);
  await user.press(/^Back$/);

  await user.press('Search apps');
  await page.getByRole('searchbox').fill(' STREAM');
  await expect(user.shown('app-row')).toHaveText([/Streamly/]);
  await page.getByRole('searchbox').fill('zzz');
  await expect(user.text('No app has that name')).toBeVisible();
  await user.press('Close search');

  await user.press('Export as CSV');
  await user.press('What each app used');
  expect((await systemScreen()).content).toContain("\r\n'=SUM(A1),example.app2,1228.800\r\n");
  await user.press('Back to Gigaday');
  await user.press('Each day’s use');
  expect((await systemScreen()).content).toContain('\r\n2027-04-05,3072.000,1181.538\r\n');
  await user.press('Back to Gigaday');
  await user.press('Close');

  await user.shown('show-last-cycle').click();
  await expect(user.shown('stat-total')).toContainText('6.2 GB');
  await user.press('Earlier cycles');
  await expect(user.shown('cycle-row')).toHaveText([
    /6\.2 GBWithin your plan/,
    /4\.0 GBPartly recorded/,
  ]);
  await user.press('Partly recorded');
  await expect(user.shown('stat-total')).toContainText('4.0 GB');
});

test('the whole cycle fits a 320-wide screen, and a drag selects a day beside a huge one', async ({
  page,
  user,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await user.open([...traffic, { at: '2027-04-06T09:00Z', bytes: 500 * GB }], { renewalDay: 22 });
  await user.openTab('Statistics');
  const bar = (date) => page.getByRole('button', { name: `${date},` }).boundingBox();
  const [first, fifth, last] = [await bar('Mar 22'), await bar('Apr 5'), await bar('Apr 21')];
  expect(first.x).toBeGreaterThan(0);
  expect(last.x + last.width).toBeLessThan(320);

  await page.mouse.move(first.x + 2, first.y + 50);
  await page.mouse.down();
  await page.mouse.move(fifth.x + fifth.width / 2, first.y + 50, { steps: 8 });
  await page.mouse.up();
  await expect(user.shown('chosen-day')).toHaveText('Monday, Apr 53.0 GB');
});

test('of 500 apps, only the rows near the screen are mounted', async ({ page, user }) => {
  await user.open(trafficOfApps(500));
  await user.openTab('Statistics');
  await expect(user.text('App number 1.')).toBeVisible();
  expect(await user.shown('app-row').count()).toBeLessThan(40);

  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(user.text('App number 500.')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await user.press('App number 500.');
  await expect(user.shown('chosen-bar')).toBeVisible();
  expect(await page.getByTestId('app-row').count()).toBeLessThan(40);
  await user.press(/^Back$/);
  await expect(user.text('App number 500.')).toBeInViewport();
});

test('a search starts at its field, finds a row that was never mounted, and keeps the chosen day', async ({
  page,
  user,
}) => {
  await user.open(trafficOfApps(100));
  await user.openTab('Statistics');
  await user.press('Monday, Apr 5,');
  await user.text('App number 3.').scrollIntoViewIfNeeded();
  await user.press('Search apps');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect(page.getByRole('heading', { name: 'Statistics' })).toBeInViewport();
  await expect(user.text('App number 1.')).toBeInViewport();
  await page.getByRole('searchbox').fill('number 99');
  await expect(user.shown('app-row')).toHaveText([/App number 99\./]);

  await user.press('Close search');
  await expect(user.shown('chosen-day')).toContainText('Monday, Apr 5');
  await expect(user.shown('chosen-day')).toBeInViewport();
});

test('a tall screen is filled with rows before any scrolling', async ({ page, user }) => {
  await page.setViewportSize({ width: 590, height: 2600 });
  await user.open(trafficOfApps(100));
  await user.openTab('Statistics');
  await expect(user.text('App number 25.')).toBeInViewport();
});
