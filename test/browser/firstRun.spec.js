const { test, expect } = require('./fixtures');

test.use({ viewport: { width: 1280, height: 900 } });

test('a first run goes from Setup through Permission to Today, and survives a reload', async ({
  page,
  user,
}) => {
  await page.goto('/');
  await expect(user.shown('widget-ring')).toHaveText('Open app to set up your plan');
  await expect(user.shown('plan-save')).toBeDisabled();

  await user.shown('plan-amount').fill('40');
  await user.press('Renews on');
  await expect(user.text('month’s last day')).toBeVisible();
  await user.press('31', 'radio');
  await expect(user.text(/About 1\.[34] GB a day · next renewal/)).toBeVisible();
  await user.shown('plan-save').click();

  await user.press('Open Usage access settings');
  await user.press('Back to Gigaday');
  await expect(user.text('Usage access is still off')).toBeVisible();
  await expect(user.shown('widget-overview')).toContainText('Open app to grant access');

  await user.press('Open Usage access settings');
  await user.press('Permit usage access', 'switch');
  await user.press('Back to Gigaday');
  await expect(user.shown('today-target')).toHaveText(/^\d+\.\d GB$/);
  const target = await user.shown('today-target').textContent();
  await expect(user.shown('widget-ring')).toContainText(`Target ${target}`);

  await page.reload();
  await expect(user.shown('today-target')).toHaveText(target);
});

test('the widgets follow a saved plan and the background task, and open Today', async ({
  page,
  user,
}) => {
  await user.open([]);
  await user.openTab('Settings');
  await expect(page.getByTestId('today-left')).toBeHidden();
  await user.shown('plan-amount').fill('5');
  await user.shown('plan-save').click();
  await expect(user.shown('widget-ring')).toContainText('Target 512.0 MB');

  await page.evaluate(() => {
    window.phone.use({ at: '2027-04-21T11:00Z', bytes: 100 * 1024 ** 2 });
    return window.phone.backgroundRefresh();
  });
  await expect(user.shown('widget-overview')).toContainText('100.0 of 512.0 MB');
  await user.shown('widget-ring').click();
  await expect(user.shown('today-left')).toHaveText('412.0 MB');
});
