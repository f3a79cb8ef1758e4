import { createPhone } from '../../dev/phone/phone';
import { settle } from '../support/phone';
import { DAY, dayAt } from './calendar';
import { createDice } from './dice';
import { createDisk } from './disk';
import { watchKeptDays } from './keptDays';
import { watchLiveFigures } from './liveFigures';
import { watchSavedPlan } from './savedPlan';
import { putAway, STEPS, ZONES } from './steps';
import { addTraffic } from './traffic';
import { drawTroubles } from './troubles';

const LIFETIME = 90 * DAY;
const STEPS_REPORTED = 40;

const WEIGHTED_STEPS = Object.entries(STEPS).flatMap(([name, [weight, step]]) =>
  Array(weight).fill([name, step]),
);

function createLife(seed, tally) {
  const dice = createDice(seed);
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) + dice.between(0, 500 * DAY) });
  const zones = [dice.pick(ZONES), dice.pick(ZONES), dice.pick(ZONES)];
  // Each launch brings its own way to the disk.
  const phone = createPhone(null, [], { zone: zones[0] });
  const { now, zone } = phone.services.clock;

  const life = {
    dice,
    phone,
    zones,
    disk: createDisk(),
    /** The running process, if there is one. */
    app: null,
    traffic: [],
    /** Each answer that the counters gave, and each time that the app was asked to refresh. */
    answers: [],
    looks: [],
    /** Of all the days that the app ever held, since destroyed storage can take one away. */
    newestDayWithUsage: 0,
    clockChangedAt: 0,
    log: [],
    failure: null,

    now,
    zone,
    today: () => dayAt(now(), zone()),
    count: (event) => void (tally[event] = (tally[event] ?? 0) + 1),
    note(event, detail) {
      life.count(event);
      life.log.push({ ms: now(), timeZone: zone(), event, detail });
    },
    /** Not thrown, because the runtime would catch it as a failed read. */
    fail: (message) => void (life.failure ??= message),
    tell(event, ...args) {
      try {
        watchers.forEach((watcher) => watcher[event]?.(...args));
      } catch (error) {
        life.fail(error.stack);
      }
    },
  };
  const watchers = [watchLiveFigures, watchKeptDays, watchSavedPlan].map((watch) => watch(life));
  return life;
}

function reportOf({ failure, log, app }, seed) {
  const steps = log.slice(-STEPS_REPORTED).map(({ ms, timeZone, event, detail }) => {
    const time = new Date(ms).toLocaleString('sv', { timeZone });
    return `  ${time} ${timeZone}: ${event} ${JSON.stringify(detail) ?? ''}`;
  });
  return [
    failure,
    `Run this life again with: SEED=${seed} npx jest test/simulation`,
    `Plan: ${JSON.stringify(app?.state().plan)}`,
    'Last steps:',
    ...steps,
  ].join('\n');
}

/** Lives 90 days, adding what happened to `tally`. Throws at the first broken promise. */
export async function live(seed, tally) {
  const life = createLife(seed, tally);
  const { dice } = life;
  const born = Date.now();

  async function take(name, step) {
    life.note(name);
    await step(life);
    await settle();
    if (life.app?.state().storage === 'open') life.tell('afterStep', life.app.state());
    if (life.failure) throw new Error(reportOf(life, seed));
  }

  const daysOwned = dice.pick([0, 20, 120]);
  addTraffic(life, 2 * daysOwned, born - daysOwned * DAY, born);
  try {
    while (Date.now() < born + LIFETIME) {
      await take('picks the phone up', drawTroubles);
      for (let left = dice.between(1, 10); left > 0; left--) {
        await take(...dice.pick(WEIGHTED_STEPS));
      }
      await take('puts the phone away', putAway);
    }
  } finally {
    life.app?.kill();
  }
}
