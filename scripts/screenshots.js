const { test } = require('@playwright/test');

const english = require('../src/i18n/locales/en.json');
const { visit } = require('../test/support/tour');

const PICTURES = {
  light: ['today', 'statistics', 'why', 'widgets'],
  dark: ['setup', 'today-over', 'app', 'appearance'],
};

test.use({ reducedMotion: 'reduce' });

for (const [colorScheme, stops] of Object.entries(PICTURES)) {
  test(`draws docs/images/${colorScheme}.png`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    let images = '';
    for (const stop of stops) {
      await visit(page, english, stop);
      await page.waitForTimeout(1500);
      images += `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
    }

    await page.goto('about:blank');
    await page.setContent(`
      <style>
        body { display: flex; gap: 20px; width: max-content; margin: 0 }
        img { border: 1px solid #8884; border-radius: 28px }
      </style>
      ${images}`);
    await page
      .locator('body')
      .screenshot({ path: `docs/images/${colorScheme}.png`, omitBackground: true });
  });
}
