import { MB } from '../../src/amounts/units';
import { addDays, daysSinceMonday, HOUR_MS } from '../../src/calendar/dates';
import { momentOf } from '../../src/calendar/moment';
import type { Clock } from '../../src/services';
import { seededRandom } from './random';
import { sampleHabits } from './sampleApps';
import type { Traffic } from './traffic';

const WORKDAY_HOURS = [7, 8, 8, 12, 13, 17, 18, 18, 21];
const WEEKEND_HOURS = [10, 11, 13, 14, 15, 16, 19, 21, 22];
const SESSIONS_PER_APP = 3;

export interface Life {
  days: number;
  apps: number;
  /** What an ordinary day comes to. */
  dayBytes: number;
}

/** Believable usage up to the clock's present: two SIMs, busier weekends, and Wi-Fi in the evening. */
export function sampleTraffic({ days, apps, dayBytes }: Life, clock: Clock): Traffic[] {
  const { now, today } = momentOf(clock);
  const random = seededRandom(7);
  const habits = sampleHabits(apps);
  const traffic: Traffic[] = [];

  for (let age = 0; age < days; age++) {
    const date = addDays(today, -age);
    const midnight = clock.startOfHour(date, 0);
    const isWeekend = daysSinceMonday(date) >= 5;
    const hours = isWeekend ? WEEKEND_HOURS : WORKDAY_HOURS;
    const appetite = dayBytes * (isWeekend ? 1.3 : 0.9) * (0.65 + 0.7 * random());

    const add = (hour: number, bytes: number, more?: Partial<Traffic>) => {
      const ms = midnight + (hour + random()) * HOUR_MS;
      const sim = random() < 0.8 ? 'A' : 'B';
      if (ms <= now)
        traffic.push({ at: new Date(ms).toISOString(), bytes: Math.round(bytes), sim, ...more });
    };

    for (const { app, weight, chance, backgroundShare } of habits) {
      if (random() > chance) continue;
      for (let session = 0; session < SESSIONS_PER_APP; session++) {
        const hour = hours[Math.floor(random() * hours.length)] ?? 12;
        const bytes = ((appetite * weight) / SESSIONS_PER_APP) * (0.5 + random());
        add(hour, bytes, { app, background: random() < backgroundShare });
      }
    }
    add(3, 4 * MB * random(), { background: true });
    add(20, 900 * MB * random(), { network: 'wifi', app: habits[0]?.app });
    if (age % 29 === 8) add(10, 1.6 * dayBytes, { app: 'tethering' });
    if (age > 11 && age % 3 === 0) add(19, 30 * MB, { app: 'removed' });
    if (!isWeekend) add(9, 6 * MB * random(), { app: 'other-profile' });
  }
  return traffic;
}
