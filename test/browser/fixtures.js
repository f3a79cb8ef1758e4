const base = require('@playwright/test');

const GB = 1024 ** 3;
const PLAN = { amountBytes: 30 * GB, displayUnit: 'GB', renewalDay: 1, mode: 'adaptive' };

const appNamed = (label, number) => ({
  uid: 10_000 + number,
  packageName: `example.app${number}`,
  label,
});

/** What a user can see and do. Screens that are behind another stay in the page, unseen. */
function userOf(page) {
  const shown = (id) => page.getByTestId(id).filter({ visible: true });
  const press = (name, role = 'button') => page.getByRole(role, { name }).click();
  return {
    shown,
    press,
    text: (text) => page.getByText(text).filter({ visible: true }),
    openTab: (name) => press(name, 'tab'),
    /** Opens the app at noon on April 21, with 10 days of a 30-day cycle left. */
    async open(traffic, plan) {
      // Only the date is shifted: a faked clock would also hold back timers and animations.
      await page.addInitScript(
        (scenario) => {
          window.gigadayScenario = scenario;
          Date.now = () => Date.parse('2027-04-21T12:00Z') + Math.round(performance.now());
        },
        { plan: { ...PLAN, ...plan }, access: 'granted', traffic },
      );
      await page.goto('/');
      await shown('today-left').waitFor();
    },
  };
}

const test = base.test.extend({
  async page({ page }, provide) {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) complaints.push(message.text());
    });
    await provide(page);
    base.expect(complaints).toEqual([]);
  },
  user: ({ page }, provide) => provide(userOf(page)),
});

module.exports = { test, expect: base.expect, GB, appNamed };
