import * as fc from 'fast-check';

import { LANGUAGES } from '../i18n/languages';
import { asTyped, parseAmount, parseNumber, toTyped } from './typed';
import { LIMIT_BYTES, UNITS } from './units';

test.each([
  ['en', ' 15 ', 15],
  ['en', '\u00a015\n', 15],
  ['en', '1,5', 1.5],
  ['en', '.5', 0.5],
  ['en', '5.', 5],
  ['en', '007', 7],
  ['en', '1,024', 1024],
  ['en', '1.024', 1.024],
  ['en', '0,500', 0.5],
  ['en', '1,0245', 1.0245],
  ['en', '1,024,000.5', 1024000.5],
  ['en', '١٫٥', 1.5],
  ['en', '\u200f۱۲', 12],
  ['hi', '१०.५', 10.5],
  ['de', '1.024', 1024],
  ['de', '1,024', 1.024],
  ['de', '1.5', 1.5],
  ['de', '0.500', 0.5],
  ['de', '1.024,5', 1024.5],
  ['fr', '1\u202f024,5', 1024.5],
  ['fr', '1.024', 1.024],
])('in %s, %j is %d', (language, text, value) => {
  expect(parseNumber(text, LANGUAGES[language])).toEqual({ value });
});

test.each([
  ['', 'empty'],
  [' . ', 'empty'],
  ['0', 'zero'],
  ['0,0', 'zero'],
  ['-3', 'negative'],
  ['10 GB', 'notDigits'],
  ['1e3', 'notDigits'],
  ['Infinity', 'notDigits'],
  ['1.2.3', 'unclearMarks'],
  ['1,02,4', 'unclearMarks'],
  ['1 5', 'unclearMarks'],
  ['0.0000000001', 'tooSmall'],
  ['10000.1', 'tooLarge'],
  ['9'.repeat(400), 'tooLarge'],
])('%j GB is refused as %s', (text, problem) => {
  expect(parseAmount(text, 'GB', LANGUAGES.en)).toEqual({ problem });
});

test.each([
  ['1,5', 'GB', 1_610_612_736],
  ['10,000', 'GB', 10_737_418_240_000],
  ['10240000', 'MB', 10_737_418_240_000],
  ['0.1', 'GB', 107_374_182],
])('%j %s is %i bytes', (text, unit, value) => {
  expect(parseAmount(text, unit, LANGUAGES.en)).toEqual({ value });
});

test('a stored amount goes back into the form as it was typed', () => {
  expect(asTyped(524_288_000, 'GB', LANGUAGES.en)).toEqual({ text: '500', unit: 'MB' });
  expect(toTyped(107_374_182, 'GB', LANGUAGES.en)).toBe('0.1');
  expect(toTyped(1_610_612_736, 'GB', LANGUAGES.de)).toBe('1,5');
});

test('opening the form and saving never changes the amount, in any language', () => {
  const anyMarks = fc.constantFrom(...Object.values(LANGUAGES));
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: LIMIT_BYTES }),
      fc.constantFrom(...UNITS),
      anyMarks,
      (bytes, unit, marks) => {
        expect(parseAmount(toTyped(bytes, unit, marks), unit, marks)).toEqual({ value: bytes });
      },
    ),
  );
});
