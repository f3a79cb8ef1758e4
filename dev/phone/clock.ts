import memoizeOne from 'memoize-one';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/calendar/dates';
import { remembered } from '../../src/remembered';
import type { Clock } from '../../src/services';

// Swedish writes dates and times in ISO order.
const formatterIn = remembered(
  (timeZone: string) =>
    new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
);

const wallTimeIn = (zone: string, ms: number) => formatterIn(zone).format(ms).replace(' ', 'T');

function offsetAt(zone: string, ms: number): number {
  return Date.parse(`${wallTimeIn(zone, ms)}Z`) - (ms - (ms % MINUTE_MS));
}

// Asking for the zone's name is slow, and its offset tells when to ask again.
const zoneNamed = memoizeOne(
  (_offset: number) => new Intl.DateTimeFormat().resolvedOptions().timeZone,
);

export const hostZone = () => zoneNamed(new Date().getTimezoneOffset());

export function createClock(now: () => number, zone: () => string): Clock {
  return {
    now,
    zone,
    wallTime: (ms) => wallTimeIn(zone(), ms),
    startOfHour(date, hour) {
      const wall = Date.parse(date) + hour * HOUR_MS;
      const candidates = [wall - DAY_MS, wall + DAY_MS].map((ms) => wall - offsetAt(zone(), ms));
      return Math.min(...candidates.filter((ms) => ms + offsetAt(zone(), ms) >= wall));
    },
  };
}
