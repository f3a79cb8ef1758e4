import { LIMIT_BYTES, UNIT_BYTES, UNITS, type Unit } from './units';

export interface NumberMarks {
  decimal: string;
  group: string;
}

export type Checked<Value, Problem> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };

export type NumberProblem = 'empty' | 'negative' | 'notDigits' | 'unclearMarks';
export type AmountProblem = NumberProblem | 'zero' | 'tooSmall' | 'tooLarge';

// Arabic, Persian and Devanagari digits each run from their own zero.
const DIGIT_ZEROS = [0x966, 0x6f0, 0x660];
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;
const ARABIC_DECIMAL_MARK = /\u066b/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

function toLatinDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(code - (DIGIT_ZEROS.find((zero) => zero <= code) ?? 0));
}

export function parseNumber(typed: string, { group }: NumberMarks): Checked<number, NumberProblem> {
  const text = typed
    .replace(DIRECTION_MARKS, '')
    .replace(OTHER_DIGITS, toLatinDigit)
    .replace(/\s/g, ' ')
    .trim();
  if (/^[-−]/.test(text)) return { problem: 'negative' };
  if (/[^\d., \u066b]/.test(text)) return { problem: 'notDigits' };
  if (!/\d/.test(text)) return { problem: 'empty' };

  const grouped = new RegExp(`^(?!0[${group}])\\d+(?:[${group}]\\d{3})+(?![\\d${group}])`);
  const plain = text
    .replace(grouped, (whole) => whole.replace(/\D/g, ''))
    .replace(ARABIC_DECIMAL_MARK, '.')
    .replace(',', '.');
  return /^\d*\.?\d*$/.test(plain) ? { value: Number(plain) } : { problem: 'unclearMarks' };
}

/** A typed amount as whole bytes. */
export function parseAmount(
  typed: string,
  unit: Unit,
  marks: NumberMarks,
  { allowZero = false } = {},
): Checked<number, AmountProblem> {
  const { value, problem } = parseNumber(typed, marks);
  if (problem) return { problem };
  const bytes = Math.round(value * UNIT_BYTES[unit]);
  if (bytes > LIMIT_BYTES) return { problem: 'tooLarge' };
  if (bytes === 0 && !allowZero) return { problem: value === 0 ? 'zero' : 'tooSmall' };
  return { value: bytes };
}

/** The shortest text that parses back to exactly these bytes, so that saving again changes nothing. */
export function toTyped(bytes: number, unit: Unit, { decimal }: NumberMarks): string {
  for (let decimals = 0; ; decimals++) {
    const text = (bytes / UNIT_BYTES[unit]).toFixed(decimals);
    if (Math.abs(Number(text) * UNIT_BYTES[unit] - bytes) < 0.5) return text.replace('.', decimal);
  }
}

/** An amount as it was most likely typed: in whichever unit gives the shorter text. */
export function asTyped(bytes: number, usualUnit: Unit, marks: NumberMarks) {
  const inUnit = (unit: Unit) => ({ unit, text: toTyped(bytes, unit, marks) });
  const usual = inUnit(usualUnit);
  return UNITS.map(inUnit).find(({ text }) => text.length < usual.text.length) ?? usual;
}
