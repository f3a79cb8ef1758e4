import {
  forbiddenViews,
  missingClasses,
  missingResources,
  unequalLengths,
  untranslatedStrings,
} from './support/resourceChecks';
import { broken, captures, sources } from './support/sources';

test.each([
  ['every resource that Kotlin or XML names exists', missingResources],
  ['every class that the manifest, the config or an import names exists', missingClasses],
  ['layouts use only views that RemoteViews allows', forbiddenViews],
  ['every language has every string', untranslatedStrings],
  ['the planner counts with the lengths that the layouts use', unequalLengths],
])('%s', (_title, check) => {
  expect(check(sources)).toEqual([]);
});

test('the native strings come in six languages besides English', () => {
  const languages = sources.flatMap(({ path }) => captures(path, /values-(.+)\/strings/g).flat());
  expect(languages.sort()).toEqual(['de', 'es', 'fr', 'hi', 'in', 'pt-rBR']);
});

test.each([
  [
    'a drawable misspelt in Kotlin',
    missingResources,
    'Alerts.kt',
    'gigaday_mark',
    'gigaday_marc',
    'drawable/gigaday_marc',
  ],
  [
    'a view that lost its id',
    missingResources,
    'gigaday_today.xml',
    'id/ring_amount',
    'id/amount',
    'id/ring_amount',
  ],
  [
    'a layout misspelt in XML',
    missingResources,
    'gigaday_ring_widget.xml',
    'gigaday_prompt',
    'prompt',
    'layout/prompt',
  ],
  [
    'a colour that exists only at night',
    missingResources,
    'values/colors.xml',
    'gigaday_surface',
    'card',
    'color/gigaday_surface',
  ],
  [
    'a renamed receiver',
    missingClasses,
    'WidgetProviders.kt',
    'class RingWidget',
    'class Ring',
    'app.gigaday.phone.widgets.RingWidget',
  ],
  [
    'a receiver in the wrong package',
    missingClasses,
    'AndroidManifest.xml',
    '.refresh.Change',
    '.Change',
    'app.gigaday.phone.ChangeReceiver',
  ],
  [
    'a renamed module',
    missingClasses,
    'GigadayModule.kt',
    'class GigadayModule',
    'class Main',
    'app.gigaday.phone.GigadayModule',
  ],
  ['a plain View', forbiddenViews, 'gigaday_prompt.xml', '<ImageView', '<View', 'View'],
  [
    'a string left out of Hindi',
    untranslatedStrings,
    'values-hi/strings.xml',
    'gigaday_set_up',
    'other',
    'string/gigaday_set_up',
  ],
  [
    'a padding changed in XML alone',
    unequalLengths,
    'dimens.xml',
    'padding">8',
    'padding">9',
    'padding 9',
  ],
])('%s is caught', (_title, check, file, right, wrong, finding) => {
  expect(check(broken(file, right, wrong))).toContain(finding);
});

test('malformed XML is caught', () => {
  const unclosed = broken('gigaday_ring.xml', '</FrameLayout>', '');
  expect(() => forbiddenViews(unclosed)).toThrow('gigaday_ring.xml');
});
