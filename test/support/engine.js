import { GB } from '../../src/amounts/units';
import { budgetOf } from '../../src/budget/budget';
import { datesIn } from '../../src/calendar/dates';
import { createI18n } from '../../src/i18n/createI18n';
import { wordsFor } from '../../src/i18n/words';
import { changePlan } from '../../src/plan/changePlan';
import { PLAN } from './phone';

export const wordsIn = (language) => wordsFor(createI18n(language), language, true);
export const english = wordsIn('en');

export const noonOf = (today) => ({ now: Date.parse(`${today}T12:00Z`), today, zone: 'UTC' });

export const planWith = (change) => changePlan(null, { ...PLAN, ...change }, noonOf('2026-01-01'));

/** Every day of 2027 as read, idle unless given as GB, or as [GB, GB of that in free apps]. */
export function daysWith(gigabytes = {}) {
  return Object.fromEntries(
    datesIn({ start: '2027-01-01', end: '2028-01-01' }).map((date) => {
      const [total = 0, free = 0] = [gigabytes[date]].flat();
      return [
        date,
        { bytes: Math.round(total * GB), free: { listId: 1, bytes: Math.round(free * GB) } },
      ];
    }),
  );
}

export const entry = (id, date, gigabytes) => ({ id, date, bytes: gigabytes * GB });

export const budgetWith = (change, gigabytes, today) =>
  budgetOf(planWith(change), daysWith(gigabytes), today);
