/**
 * Every screen, sheet and state of the preview, with the taps that lead there in a given language.
 * `w` is that language's strings.
 */
function tourOf(page, w) {
  const press = (role, name, exact) => () =>
    page.getByRole(role, { name, exact }).filter({ visible: true }).first().click();
  const button = (name) => press('button', name);
  const radio = (name) => press('radio', name, true);
  const byId = (id) => page.getByTestId(id).filter({ visible: true }).first();
  const tap = (id) => () => byId(id).click();
  const type = (id, text) => () => byId(id).fill(text);
  const phone = (change) => () =>
    page.evaluate((state) => {
      window.phone.state.setState(state);
      window.phone.resume();
    }, change);
  const loaded = () => byId('top-app').waitFor();
  const fault = (kind) => () => page.evaluate((value) => window.phone.setFault(value), kind);

  const statistics = [press('tab', w.tabs.Statistics)];
  const settings = [press('tab', w.tabs.Settings)];
  const extras = [...settings, button(w.extras.title)];
  const renewal = button(w.plan.renewsOn);
  const permission = [type('plan-amount', '15'), tap('plan-save')];

  return {
    setup: ['first-run', type('plan-amount', '15')],
    'setup-error': ['first-run', type('plan-amount', '15 gigs')],
    renewal: ['first-run', renewal],
    'renewal-pack': ['first-run', renewal, radio(w.renewal.pack), tap('sheet-date')],
    permission: ['first-run', ...permission, button(w.permission.open), button('Back to Gigaday')],
    'access-help': ['first-run', ...permission, button(w.accessHelp.title)],
    today: ['on-track', loaded],
    'today-over': ['over-target', loaded],
    'today-used-up': ['plan-used-up', loaded],
    'today-running-out': ['running-out', loaded],
    'today-extras': ['all-extras', loaded],
    'today-empty': ['no-usage'],
    'today-loading': ['slow-reads'],
    'today-failed': ['failing-reads'],
    'today-no-access': ['on-track', loaded, phone({ access: 'denied' })],
    why: ['all-extras', button(w.why.title)],
    'top-up': ['on-track', tap('action-top-up'), type('sheet-amount', '2')],
    'match-carrier': ['on-track', tap('action-match-carrier'), type('sheet-amount', '99')],
    statistics: ['on-track', ...statistics],
    'statistics-huge-day': ['plan-used-up', ...statistics],
    'statistics-empty': ['no-usage', ...statistics],
    'statistics-no-data': ['no-usage', ...statistics, tap('show-last-cycle')],
    'statistics-failed': ['on-track', loaded, fault('throws'), ...statistics],
    search: ['on-track', ...statistics, button(w.apps.search)],
    day: ['on-track', ...statistics, button(w.stats.seeDay)],
    'day-loading': ['on-track', loaded, fault('slow'), button(w.today.seeAll)],
    app: ['on-track', tap('top-app')],
    'earlier-cycles': ['on-track', ...statistics, button(w.stats.earlier)],
    cycle: ['on-track', ...statistics, button(w.stats.earlier), button(w.stats.partlyRecorded)],
    export: ['on-track', ...statistics, button(w.export.title)],
    settings: ['on-track', ...settings],
    'settings-edited': ['all-extras', ...settings, type('plan-amount', '20')],
    extras: ['all-extras', ...extras],
    'big-day': ['on-track', ...extras, button(w.entries.bigDays.add), type('sheet-amount', '2')],
    'past-match': ['all-extras', ...extras, button(w.extras.showOthers), tap('past-match')],
    rollover: ['all-extras', ...extras, button(w.rollover.title)],
    reserve: ['all-extras', ...extras, button(w.reserve.title)],
    'pack-renewed': ['all-extras', button(w.pack.renewedToday)],
    'free-apps': ['on-track', ...extras, button(w.freeApps.title), press('checkbox', 'Chatter')],
    alerts: [
      'on-track',
      ...settings,
      phone({ allowsNotifications: false }),
      button(w.alerts.title),
      press('switch', w.alerts.names.overTarget),
    ],
    widgets: ['on-track', ...settings, button(w.widgets.title)],
    appearance: ['on-track', ...settings, button(w.appearance.title)],
    language: ['on-track', ...settings, button(w.language.title)],
    about: ['on-track', ...settings, button(w.about.title)],
  };
}

async function visit(page, words, stop) {
  const [scenario, ...steps] = tourOf(page, words)[stop];
  await page.goto(`/?scenario=${scenario}`);
  await page.getByRole('heading').first().waitFor();
  for (const step of steps) await step();
}

/** As Android's largest font setting does. Icons are drawings there, and keep their size. */
function doubleText(page) {
  return page.evaluate(() => {
    const sizes = [...document.querySelectorAll('[dir=auto], span, input')]
      .filter((element) => !element.dataset.doubled)
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      });
    for (const { element, fontFamily, fontSize, lineHeight } of sizes) {
      if (fontFamily.includes('ionicons')) continue;
      element.dataset.doubled = 'yes';
      element.style.fontSize = `${2 * parseFloat(fontSize)}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
    }
  });
}

const STOPS = Object.keys(tourOf(null, require('../../src/i18n/locales/en.json')));

module.exports = { STOPS, visit, doubleText };
