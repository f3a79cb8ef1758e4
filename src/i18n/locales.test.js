import { GB, MB } from '../amounts/units';
import { createI18n } from './createI18n';
import { bestLanguage, LANGUAGE_CODES } from './languages';
import { wordsFor } from './words';

const TRANSLATED = LANGUAGE_CODES.filter((language) => language !== 'en');

const wordsIn = (language) => wordsFor(createI18n(language), language, true);

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
}

const stringsOf = (language) =>
  flatten(createI18n(language).getResourceBundle(language, 'translation'));

const keysOf = (language, pattern = /^/) =>
  stringsOf(language)
    .filter(([, text]) => pattern.test(text))
    .map(([key]) => key)
    .sort();

/** Placeholders may move within a sentence, but tags must open and close in English's order. */
const markupOf = (language) =>
  Object.fromEntries(
    stringsOf(language).map(([key, text]) => [
      key,
      { placeholders: text.match(/{{.*?}}/g)?.sort(), tags: text.match(/<.*?>/g) },
    ]),
  );

describe('The strings', () => {
  test.each(TRANSLATED)('%s has exactly the keys of English', (language) => {
    expect(keysOf(language)).toEqual(keysOf('en'));
  });

  test.each(TRANSLATED)('%s keeps every placeholder and tag', (language) => {
    expect(markupOf(language)).toEqual(markupOf('en'));
  });

  test.each(LANGUAGE_CODES)('%s has no empty string', (language) => {
    expect(keysOf(language, /^\s*$/)).toEqual([]);
  });

  test.each(['pt-BR', 'fr', 'de'])(
    '%s puts no full stop after a date, which may bring its own',
    (language) => {
      expect(keysOf(language, /{{(dates?|from|to)}}\./)).toEqual([]);
    },
  );

  test('French has a non-breaking space before a colon, question mark or percent sign', () => {
    expect(keysOf('fr', /[^\u00a0][:?%]/)).toEqual([]);
  });
});

describe('Plurals', () => {
  const DAYS_LEFT = {
    en: ['1 day until renewal', '2 days until renewal'],
    es: ['1 día para renovar', '2 días para renovar'],
    'pt-BR': ['1 dia para renovar', '2 dias para renovar'],
    fr: ['Nouveau cycle dans 1\u00a0jour', 'Nouveau cycle dans 2\u00a0jours'],
    de: ['Neues Volumen in 1\u00a0Tag', 'Neues Volumen in 2\u00a0Tagen'],
    id: ['Masa aktif 1 hari lagi', 'Masa aktif 2 hari lagi'],
    hi: ['रिन्यू होने में 1 दिन', 'रिन्यू होने में 2 दिन'],
  };
  const EVERY_DAYS = {
    en: ['Every day', 'Every 2 days'],
    es: ['Cada día', 'Cada 2 días'],
    'pt-BR': ['Todos os dias', 'A cada 2 dias'],
    fr: ['Tous les jours', 'Tous les 2 jours'],
    de: ['Jeden Tag', 'Alle 2 Tage'],
    id: ['Tiap hari', 'Tiap 2 hari'],
    hi: ['हर दिन', 'हर 2 दिन में'],
  };

  test.each(LANGUAGE_CODES)('%s counts 1 and 2 without Intl.PluralRules', (language) => {
    const { t } = wordsIn(language);
    const forOneAndTwo = (key) => [1, 2].map((count) => t(key, { count }));

    expect(Intl.PluralRules).toBeUndefined();
    expect(forOneAndTwo('cycle.daysLeft')).toEqual(DAYS_LEFT[language]);
    expect(forOneAndTwo('plan.everyDays')).toEqual(EVERY_DAYS[language]);
  });
});

describe('Figures', () => {
  const AMOUNTS = {
    en: ['512.0 MB', '1.5 GB', '10,000.0 GB', '25%'],
    es: ['512,0 MB', '1,5 GB', '10.000,0 GB', '25\u00a0%'],
    'pt-BR': ['512,0 MB', '1,5 GB', '10.000,0 GB', '25%'],
    fr: ['512,0 Mo', '1,5 Go', '10 000,0 Go', '25\u00a0%'],
    de: ['512,0 MB', '1,5 GB', '10.000,0 GB', '25\u00a0%'],
    id: ['512,0 MB', '1,5 GB', '10.000,0 GB', '25%'],
    hi: ['512.0 MB', '1.5 GB', '10,000.0 GB', '25%'],
  };
  const DATES = {
    en: ['Jan 8', 'Friday, Jan 8', 'January 2027'],
    es: ['8 ene', 'viernes, 8 ene', 'enero de 2027'],
    'pt-BR': ['8 de jan.', 'sexta-feira, 8 de jan.', 'janeiro de 2027'],
    fr: ['8 janv.', 'vendredi 8 janv.', 'janvier 2027'],
    de: ['8. Jan.', 'Freitag, 8. Jan.', 'Januar 2027'],
    id: ['8 Jan', 'Jumat, 8 Jan', 'Januari 2027'],
    hi: ['8 जन॰', 'शुक्रवार, 8 जन॰', 'जनवरी 2027'],
  };

  test.each(LANGUAGE_CODES)('%s writes amounts with its own marks and units', (language) => {
    const { format } = wordsIn(language);
    const amounts = [512 * MB, 1.5 * GB, 10_000 * GB].map(format.amount);

    expect([...amounts, format.percent(0.25)]).toEqual(AMOUNTS[language]);
  });

  test.each(LANGUAGE_CODES)('%s writes dates in its own words and order', (language) => {
    const { format } = wordsIn(language);
    const dates = ['short', 'withWeekday', 'month'].map((style) =>
      format.date('2027-01-08', style),
    );

    expect(dates).toEqual(DATES[language]);
  });
});

describe('The best language', () => {
  test('It is the first of the phone’s languages that the app speaks', () => {
    expect(bestLanguage(['ja-JP', 'fr-FR', 'de-DE'])).toBe('fr');
    expect(bestLanguage(['en-IN', 'hi-IN'])).toBe('en');
    expect(bestLanguage(['hi-IN', 'en-IN'])).toBe('hi');
  });

  test('Region, case and separator make no difference', () => {
    expect(bestLanguage(['es-419'])).toBe('es');
    expect(bestLanguage(['DE_at'])).toBe('de');
  });

  test('Any Portuguese gets Brazilian Portuguese', () => {
    expect(bestLanguage(['pt'])).toBe('pt-BR');
    expect(bestLanguage(['pt-PT'])).toBe('pt-BR');
  });

  test('Indonesian is found under its current and its withdrawn code', () => {
    expect(bestLanguage(['id-ID'])).toBe('id');
    expect(bestLanguage(['in-ID'])).toBe('id');
  });

  test('It is English when the app speaks none of them', () => {
    expect(bestLanguage(['ta-IN', 'fil-PH'])).toBe('en');
    expect(bestLanguage([])).toBe('en');
  });
});
