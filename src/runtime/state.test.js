import { CHAT, phoneWith, runTask, setTime, settle, used } from '../../test/support/phone';
import { GB, MB } from '../amounts/units';
import { MINUTE_MS } from '../calendar/dates';
import { createRuntime } from './createRuntime';
import { selectAgeMs, selectBudget, selectIsLive } from './state';

const traffic = [used('2027-04-10', 100 * MB, { app: CHAT })];

test('figures are live for 30 minutes after a read, and not before it', async () => {
  const state = (await runTask(phoneWith())).store.getState();
  const isLiveAfter = (ms) => selectIsLive({ ...state, now: state.now + ms });
  expect([0, 30 * MINUTE_MS].map(isLiveAfter)).toEqual([true, true]);
  expect([-1, 30 * MINUTE_MS + 1].map(isLiveAfter)).toEqual([false, false]);
});

test('an earlier launch’s figures show with their age, not live, while a read runs', async () => {
  const phone = phoneWith({ traffic });
  await runTask(phone);
  await settle(MINUTE_MS);
  phone.setFault('slow');
  const { store, refreshInBackground } = createRuntime(phone.services);
  void refreshInBackground();
  await settle();

  const state = store.getState();
  expect(selectBudget(state).usedTodayBytes).toBe(100 * MB);
  expect(selectIsLive(state)).toBe(false);
  expect(selectAgeMs(state)).toBe(MINUTE_MS);
  expect(state.reading).toBe(true);
});

test.each([
  ['date', () => setTime('2027-04-11T00:01')],
  ['zone', (phone) => phone.setZone('America/Santiago')],
])('figures from another %s never appear as today’s', async (_, change) => {
  const phone = phoneWith({ now: '2027-04-10T23:59', traffic });
  const { store, refresh } = await runTask(phone);
  phone.setFault('slow');
  change(phone);
  void refresh();
  expect(selectBudget(store.getState())).toBeNull();
});

test('a new renewal day is not live while it takes in a day that was only half read', async () => {
  const phone = phoneWith({ now: '2027-03-31T12:00' });
  const { store, refresh, savePlan } = await runTask(phone);
  phone.use(used('2027-03-31T20:00', GB));
  setTime('2027-04-01T12:00');
  phone.setFault('slow');
  void refresh();
  await settle(1000);
  await savePlan({ renewalDay: 25 });
  await settle(2000);
  expect(store.getState().lastRead.today).toBe('2027-04-01');
  expect(selectIsLive(store.getState())).toBe(false);

  await settle(MINUTE_MS);
  expect(selectIsLive(store.getState())).toBe(true);
  expect(selectBudget(store.getState()).usedBytes).toBe(GB);
});

test('the widgets get a new amount at once, but new free apps only once they are counted', async () => {
  const phone = phoneWith({ traffic });
  const { savePlan } = await runTask(phone);
  phone.setFault('slow');
  await savePlan({ amountBytes: 42 * GB });
  await settle();
  const lastTrue = phone.widget();
  expect(lastTrue.targetTodayBytes).toBe(2 * GB);

  await savePlan({ freeApps: [CHAT] });
  await settle();
  expect(phone.widget()).toBe(lastTrue);
  await settle(MINUTE_MS);
  expect(phone.widget().leftTodayBytes).toBe(2 * GB);
});
