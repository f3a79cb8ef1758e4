const { AxeBuilder } = require('@axe-core/playwright');

const english = require('../../src/i18n/locales/en.json');
const { doubleText, STOPS, visit } = require('../support/tour');
const { test, expect, GB } = require('./fixtures');
const { layoutFaults } = require('./layoutFaults');

// French has the longest texts, and German the longest words.
const LONG_LANGUAGES = (process.env.LANGUAGES ?? 'fr,de').split(',');

/** Waits until the page has stopped changing, so that no check passes on a screen still to come. */
const calm = (page) =>
  page.evaluate(async () => {
    for (let before; before !== document.body.innerHTML;) {
      before = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(resolve, 150));
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
    }
  });

async function expectTidyAtBothSizes(page) {
  await calm(page);
  expect(await page.evaluate(layoutFaults)).toEqual([]);
  // Large text changes the layout, which may mount more text.
  for (let round = 0; round < 2; round++) {
    await doubleText(page);
    await calm(page);
  }
  expect(await page.evaluate(layoutFaults)).toEqual([]);
}

test.use({ reducedMotion: 'reduce' });

for (const stop of STOPS) {
  test(`${stop} has no axe violation, light or dark`, async ({ page }) => {
    await visit(page, english, stop);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await calm(page);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      ).toEqual([]);
    }
  });
}

test.describe('at 320 wide, with normal and doubled text,', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  for (const locale of LONG_LANGUAGES) {
    test.describe(`in ${locale}`, () => {
      test.use({ locale });
      for (const stop of STOPS) {
        test(`${stop} has nothing clipped or overlapping`, async ({ page }) => {
          await visit(page, require(`../../src/i18n/locales/${locale}.json`), stop);
          await expectTidyAtBothSizes(page);
        });
      }
    });
  }

  test('the largest plan is not clipped', async ({ page, user }) => {
    await user.open([{ at: '2027-04-21T08:00Z', bytes: 5 * GB }], {
      amountBytes: 10_000 * GB,
      renewalDay: 22,
    });
    await expect(user.shown('today-left')).toHaveText('9995.0 GB');
    await expectTidyAtBothSizes(page);
  });

  test('the layout check notices text that spills and overlaps', async ({ page, user }) => {
    await user.open([]);
    await user
      .shown('cycle-days')
      .evaluate(({ style }) => Object.assign(style, { fontSize: '70px', whiteSpace: 'nowrap' }));
    expect((await page.evaluate(layoutFaults)).join()).toMatch(/Outside its box: 10 days.*Overlap/);
  });
});

for (const [reducedMotion, isStill] of [
  ['reduce', true],
  ['no-preference', false],
]) {
  test(`with motion set to ${reducedMotion}, a sheet ${isStill ? 'appears in place' : 'slides in'}`, async ({
    page,
    user,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await user.open([]);
    await page.evaluate(() => {
      window.places = new Set();
      new MutationObserver(() => {
        const sheet = document.querySelector('[role=dialog]');
        if (sheet) window.places.add(sheet.style.transform);
      }).observe(document.body, { subtree: true, childList: true, attributes: true });
    });
    await user.press('Why this target');
    await expect(page.getByRole('dialog')).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
    expect(await page.evaluate(() => window.places.size === 1)).toBe(isStill);
  });
}
