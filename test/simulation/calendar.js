// The recount's own calendar, so that a mistake in the app's cannot cancel itself out.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Every zone's midnight falls on one of these. */
const QUARTER_HOUR = 15 * MINUTE;

function remembered(compute) {
  const answers = new Map();
  return (key) => answers.get(key) ?? answers.set(key, compute(key)).get(key);
}

/** A day is its number since 1970, and a date its `YYYY-MM-DD`. */
export const dayOf = remembered((date) => Date.parse(date) / DAY);
export const dateOf = remembered((day) => new Date(day * DAY).toISOString().slice(0, 10));

const daysByQuarterHour = remembered((timeZone) => {
  const format = new Intl.DateTimeFormat('sv', { timeZone });
  return remembered((quarter) => dayOf(format.format(quarter * QUARTER_HOUR)));
});

export const dayAt = (ms, zone) =>
  daysByQuarterHour(zone)((ms - (ms % QUARTER_HOUR)) / QUARTER_HOUR);

export function startOf(day, zone) {
  let ms = day * DAY - 14 * HOUR;
  while (dayAt(ms + HOUR, zone) < day) ms += HOUR;
  while (dayAt(ms, zone) < day) ms += QUARTER_HOUR;
  return ms;
}

export function daysFrom(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function isRenewal({ pack, renewalDay }, day) {
  if (pack) return (day - dayOf(pack.renewsOn)) % pack.days === 0;
  const dayOfMonth = +dateOf(day).slice(8);
  const isLastOfMonth = dateOf(day + 1).endsWith('-01');
  return dayOfMonth === renewalDay || (isLastOfMonth && dayOfMonth < renewalDay);
}

export function cycleAround(plan, day) {
  let [first, last] = [day, day];
  while (!isRenewal(plan, first)) first--;
  while (!isRenewal(plan, last + 1)) last++;
  return { first, last };
}
