import { MB } from '../amounts/units';
import type { Words } from '../i18n/words';
import type { AppRow } from './appRows';
import type { CycleStats } from './cycleStats';

/** A string is text, and a number is bytes, written as MB. */
type Cell = string | number;

// Without it, Excel reads UTF-8 as the local code page.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_OR_NUMBER = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^[\d\s.,:/%-]+$|^\d+e\d+$/i;

/** The apostrophe is how a spreadsheet is told not to work a cell out. */
const asText = (name: string) => (FORMULA_OR_NUMBER.test(name) ? `'${name}` : name);

function toCsv(rows: Cell[][], { format }: Words): string {
  const { decimal } = format.marks;
  // Spreadsheets expect semicolons wherever the comma is the decimal mark.
  const separator = decimal === ',' ? ';' : ',';
  const write = (cell: Cell) => {
    if (typeof cell === 'number') return (cell / MB).toFixed(3).replace('.', decimal);
    return /[",;\t\r\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
  };
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(write).join(separator)}\r\n`).join('');
}

export function daysCsv({ elapsed, freeBytes, carrierGapBytes }: CycleStats, words: Words): string {
  const { t } = words;
  const rows: Cell[][] = [
    [t('csv.date'), t('csv.used'), t('csv.target'), t('csv.free')],
    ...elapsed.map((day) => [day.date, day.bytes, day.targetBytes, day.freeBytes]),
  ];
  if (carrierGapBytes !== 0) rows.push([t('why.terms.carrier'), carrierGapBytes, '', '']);
  return toCsv(freeBytes > 0 ? rows : rows.map((row) => row.slice(0, -1)), words);
}

export function appsCsv(apps: readonly AppRow[], words: Words): string {
  const { t } = words;
  const rows: Cell[][] = [
    [t('csv.app'), t('csv.package'), t('csv.used'), t('csv.free')],
    ...apps.map(({ label, packageName, bytes, free }) => [
      asText(label),
      asText(packageName ?? ''),
      free ? 0 : bytes,
      free ? bytes : 0,
    ]),
  ];
  return toCsv(apps.some((app) => app.free) ? rows : rows.map((row) => row.slice(0, -1)), words);
}
