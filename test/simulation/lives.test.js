import { KEYS } from './disk';
import { live } from './life';
import { PLAN_EDITS } from './planEdits';
import { STEPS } from './steps';
import { TROUBLES } from './troubles';

const QUICK_SAMPLE = 6;
const seeds = process.env.SEED
  ? [Number(process.env.SEED)]
  : Array.from({ length: Number(process.env.LIVES ?? QUICK_SAMPLE) }, (_, index) => index + 1);

const EVENTS = [
  ...Object.keys(STEPS),
  ...Object.keys(TROUBLES),
  ...Object.keys(PLAN_EDITS).map((edit) => `saves ${edit}`),
  ...KEYS.map((key) => `damages ${key}`),
  'killed between writes',
  'launch stopped by storage',
  'one call to Android failed',
  'request during a read',
  'save during a read',
  'clock or zone changed during a read',
  'save worked',
  'save failed',
  'unreadable plan reported',
  'history restored',
  'days kept',
];

const tally = {};

test.each(seeds)('life %i shows only true figures as live, and loses nothing', async (seed) => {
  await expect(live(seed, tally)).resolves.toBeUndefined();
});

// Fewer lives than the sample cannot be expected to meet everything.
(seeds.length >= QUICK_SAMPLE ? describe : describe.skip)('taken together', () => {
  test('the lives met every kind of event', () => {
    expect(EVENTS.filter((event) => !tally[event])).toEqual([]);
  });

  test('the lives saw live figures often, and few of those rested on an excluded day', () => {
    const [inApp, onWidgets] = [tally['live in the app'], tally['live on the widgets']];
    expect(inApp).toBeGreaterThan(50 * seeds.length);
    expect(onWidgets).toBeGreaterThan(50 * seeds.length);
    expect(tally['live with no day excluded']).toBeGreaterThan(0.85 * (inApp + onWidgets));
  });
});
