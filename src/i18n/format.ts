import type { TFunction } from 'i18next';

import { roundAmount, roundDifference, type RoundedAmount, type Unit } from '../amounts/units';
import { addDays, HOUR_MS, MINUTE_MS, type DateRange, type LocalDate } from '../calendar/dates';
import { remembered } from '../remembered';
import { LANGUAGES, type Language } from './languages';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  withWeekday: { weekday: 'long', month: 'short', day: 'numeric' },
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  twelveHour: { hour: 'numeric', minute: '2-digit', hour12: true },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
export type Format = ReturnType<typeof createFormat>;

export function createFormat(language: Language, t: TFunction, uses24HourClock: boolean) {
  const marks = LANGUAGES[language];

  // Wall-clock values are printed as if they were UTC, which keeps the engine's own zone out of it.
  const printerOf = remembered((style: DateStyle) => {
    const formatter = new Intl.DateTimeFormat(language, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return remembered((utc: string) => formatter.format(Date.parse(utc)));
  });

  function number(value: number, decimals = 1): string {
    const [whole = '', fraction] = value.toFixed(decimals).split('.');
    const grouped = whole.length > 4 ? whole.replace(/\B(?=(\d{3})+$)/g, marks.group) : whole;
    return fraction ? grouped + marks.decimal + fraction : grouped;
  }

  const units: Record<Unit, string> = { MB: t('units.MB'), GB: t('units.GB') };
  const rounded = ({ value, unit }: RoundedAmount) => `${number(value)} ${units[unit]}`;
  const date = (day: LocalDate, style: DateStyle = 'short') => printerOf(style)(day);

  return {
    marks,
    units,
    number,
    rounded,
    date,
    amount: (bytes: number) => rounded(roundAmount(bytes)),
    signed: (bytes: number) => `${bytes > 0 ? '+' : '−'} ${rounded(roundAmount(bytes))}`,
    difference: (bytes: number, planUnit: Unit) => rounded(roundDifference(bytes, planUnit)),
    /** For round figures, such as a chart's scale: no ".0". */
    brief(bytes: number) {
      const { value, unit } = roundAmount(bytes);
      return `${number(value, Number.isInteger(value) ? 0 : 1)} ${units[unit]}`;
    },
    percent(fraction: number) {
      const value = Math.round(fraction * 100);
      return t('units.percent', { value: value === 0 && fraction > 0 ? '<1' : value });
    },
    dates: ({ start, end }: DateRange, endStyle: DateStyle = 'short') =>
      addDays(start, 1) === end
        ? date(start, endStyle)
        : `${date(start)} – ${date(addDays(end, -1), endStyle)}`,
    /** Takes `HH:mm`. */
    time: (time: string) =>
      uses24HourClock ? time : printerOf('twelveHour')(`1970-01-01T${time}Z`),
    age(ms: number) {
      if (ms < MINUTE_MS) return t('age.now');
      if (ms < HOUR_MS) return t('age.minutes', { value: Math.floor(ms / MINUTE_MS) });
      return t('age.hours', { value: Math.floor(ms / HOUR_MS) });
    },
  };
}
