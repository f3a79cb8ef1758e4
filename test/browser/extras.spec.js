const { test, expect, GB, appNamed } = require('./fixtures');

test.use({ viewport: { width: 1280, height: 900 } });

// 10 GB for the last 10 days, after a cycle that left 5 GB.
test.beforeEach(({ user }) =>
  user.open([
    { at: '2027-03-01T10:00Z', bytes: 25 * GB, app: appNamed('Streamly', 1) },
    { at: '2027-04-05T10:00Z', bytes: 16 * GB, app: appNamed('Streamly', 1) },
    { at: '2027-04-06T10:00Z', bytes: 4 * GB, app: appNamed('Chatter', 2) },
    { at: '2027-04-21T10:00Z', bytes: 0.5 * GB, app: appNamed('Chatter', 2) },
  ]),
);

async function openExtra(user, name) {
  await user.openTab('Settings');
  await user.press('Plan extras');
  await user.press(name);
}

/** The target that is promised before saving is the one that the widget and Today then show. */
async function saveFor(user, target) {
  await expect(user.shown('new-target')).toHaveText(target);
  await user.press(/^Save$/);
  await expectTarget(user, target);
}

async function expectTarget(user, target) {
  await expect(user.shown('widget-ring')).toContainText(`Target ${target}`);
  await user.shown('widget-ring').click();
  await expect(user.shown('today-target')).toHaveText(target);
}

async function expectRefusal(user, field, message) {
  await expect(user.shown(`${field}-error`)).toContainText(message);
  await expect(user.shown('sheet-save')).toBeDisabled();
}

test('a top-up is logged, edited and removed', async ({ user }) => {
  await user.shown('action-top-up').click();
  await user.shown('sheet-amount').fill('5');
  await saveFor(user, '1.5 GB');
  await user.openTab('Statistics');
  await expect(user.shown('stat-total')).toContainText('of 35.0 GB');

  await openExtra(user, '5.0 GB top-up');
  await user.shown('sheet-amount').fill('2,0');
  await saveFor(user, '1.2 GB');

  await openExtra(user, '2.0 GB top-up');
  await user.press('Remove');
  await expectTarget(user, '1.0 GB');
});

test('a bad top-up is told what to do', async ({ user }) => {
  await user.shown('action-top-up').click();
  await user.shown('sheet-amount').fill('0');
  await expectRefusal(user, 'sheet-amount', 'Enter an amount above 0.');
  await user.shown('sheet-amount').fill('9971');
  await expectRefusal(user, 'sheet-amount', 'Enter 9970.0 GB or less.');

  await user.shown('sheet-amount').fill('1');
  await user.shown('sheet-date').click();
  await user.press('Next month');
  await user.press('Monday, May 10', 'radio');
  await expectRefusal(user, 'sheet-date', 'Pick a date from Apr 1 to Apr 30.');
});

test('the carrier is matched, and the app says when a plan edit clears that', async ({ user }) => {
  await user.press('Enter the carrier’s figure');
  await user.shown('sheet-amount').fill('31');
  await expectRefusal(user, 'sheet-amount', 'This cycle holds only 30.0 GB.');
  await user.shown('sheet-amount').fill('4.5');
  await saveFor(user, '512.0 MB');
  await expect(user.shown('cycle-left')).toHaveText('4.5 GB left');

  await user.shown('action-match-carrier').click();
  await user.press('Data used', 'radio');
  await user.shown('sheet-amount').fill('10.5');
  await saveFor(user, '2.0 GB');
  await user.openTab('Statistics');
  await expect(user.shown('stat-total')).toContainText('10.5 GB');
  await expect(user.text('Carrier match: − 10.0 GB')).toBeVisible();

  await user.openTab('Settings');
  await user.shown('plan-amount').fill('50');
  await expect(user.text('Saving this clears your carrier match.')).toBeVisible();
  await saveFor(user, '3.0 GB');
  await expect(user.text('Your carrier match was cleared')).toBeVisible();
});

test('a match is made against a fresh read', async ({ page, user }) => {
  await user.shown('action-match-carrier').click();
  await user.shown('sheet-amount').fill('0');
  await page.evaluate((bytes) => window.phone.use({ at: '2027-04-21T11:59Z', bytes }), GB);
  await user.shown('sheet-save').click();
  await expect(user.shown('cycle-left')).toHaveText('0.0 MB left');
  await expect(user.shown('today-used')).toHaveText('1.5 GB');
});

test('rollover is turned on, overwritten and turned off', async ({ user }) => {
  await openExtra(user, 'Rollover');
  await user.press('My plan rolls over', 'switch');
  await saveFor(user, '1.5 GB');

  await openExtra(user, '5.0 GB carried');
  await user.shown('sheet-amount').fill('3');
  await saveFor(user, '1.3 GB');

  await openExtra(user, '3.0 GB carried');
  await user.press('My plan rolls over', 'switch');
  await saveFor(user, '1.0 GB');
});

test('an app is marked free from its page, and unmarked in the searchable list', async ({
  page,
  user,
}) => {
  await user.shown('top-app').click();
  await user.press('Mark as a free app');
  await saveFor(user, '1.4 GB');
  await expect(user.text('512.0 MB not counted today')).toBeVisible();
  await expect(user.shown('top-app')).toContainText('Chatter512.0 MBFree');

  await openExtra(user, '1 app is not counted');
  await page.getByRole('searchbox').fill('chat');
  await page.getByRole('checkbox').click();
  await saveFor(user, '1.0 GB');
});

test('a reserve is set, and shows in the sum', async ({ user }) => {
  await openExtra(user, 'Reserve');
  await user.shown('reserve-percent').fill('51');
  await expectRefusal(user, 'reserve-percent', 'Enter a number from 0 to 50.');
  await user.shown('reserve-percent').fill('25 %');
  await saveFor(user, '256.0 MB');
  await user.press('Why this target');
  await expect(user.shown('why-line').nth(1)).toContainText('Reserve− 7.5 GB');
});

test('a big day lowers the other days', async ({ user }) => {
  await openExtra(user, 'Plan a big day');
  await user.shown('sheet-amount').fill('5');
  await user.shown('sheet-date').click();
  await user.press('Apr 20', 'radio');
  await expectRefusal(user, 'sheet-date', 'Pick a date from Apr 21 to Apr 30.');
  await user.shown('sheet-date').click();
  await user.press('Apr 26', 'radio');
  await expect(user.text('Apr 26 gets 5.5 GB, and an ordinary day 512.0 MB.')).toBeVisible();
  await saveFor(user, '512.0 MB');

  await openExtra(user, 'Big day with 5.0 GB');
  await user.press('Remove');
  await expectTarget(user, '1.0 GB');
});

test('a plan renews every 28 days, and is moved when the pack is paid for late', async ({
  page,
  user,
}) => {
  await user.openTab('Settings');
  await user.press('Renews on');
  await user.press('Every N days', 'radio');
  await user.shown('pack-days').fill('91');
  await expect(user.shown('pack-days-error')).toContainText('from 1 to 90');
  await user.shown('pack-days').fill('28');
  await user.shown('sheet-date').click();
  await user.press('Previous month');
  await user.press('Mar 26', 'radio');
  await user.press('Done');
  await saveFor(user, '5.0 GB');
  await expect(user.shown('cycle-days')).toHaveText('2 days until renewal');

  await page.evaluate(() => {
    window.phone.moveClock(3 * 86_400_000);
    window.phone.resume();
  });
  await expect(user.text('Did your pack renew on Apr 23?')).toBeVisible();
  await user.press('My pack renewed today');
  await saveFor(user, '1.1 GB');
  await expect(user.shown('cycle-days')).toHaveText('28 days until renewal');
  await expect(user.text('Did your pack renew')).toBeHidden();
});
