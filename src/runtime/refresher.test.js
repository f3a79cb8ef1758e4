import {
  CHAT,
  phoneWith,
  queriesDuring,
  runTask,
  setTime,
  settle,
  used,
} from '../../test/support/phone';
import { GB, MB } from '../amounts/units';
import { createRuntime } from './createRuntime';
import { selectBudget, selectIsLive } from './state';

const SLOW_READ_MS = 3000;

async function afterOneRead(options) {
  const phone = phoneWith({ traffic: [used('2027-04-10', 100 * MB)], ...options });
  const runtime = await runTask(phone);
  const state = runtime.store.getState;
  const queriesOf = (depth) => queriesDuring(phone, () => runtime.refresh(depth));
  return { phone, runtime, state, queriesOf, budget: () => selectBudget(state()) };
}

describe('what is asked for', () => {
  test('a first read goes back 80 days', async () => {
    const { phone } = await afterOneRead();
    expect(phone.queries).toBe(81);
  });

  test('a first read goes back to the last cycle’s start, if that is further', async () => {
    const pack = { days: 90, renewsOn: '2027-04-01', confirmedOn: '2027-04-01' };
    const { phone } = await afterOneRead({ plan: { pack } });
    expect(phone.queries).toBe(90 + 10);
  });

  test('this cycle is live and on the widgets before the older days are read', async () => {
    const phone = phoneWith({ fault: 'slow', traffic: [used('2027-04-10', GB)] });
    const { store, refreshInBackground } = createRuntime(phone.services);
    void refreshInBackground();
    await settle(SLOW_READ_MS);
    expect(selectIsLive(store.getState())).toBe(true);
    expect(phone.widget().usedTodayBytes).toBe(GB);
    expect(Object.keys(store.getState().days)).toHaveLength(10);
    await settle(SLOW_READ_MS);
    expect(Object.keys(store.getState().days)).toHaveLength(81);
  });

  test('at noon a warm read is one query, in the app and in a new task', async () => {
    const { phone, queriesOf } = await afterOneRead();
    expect(await queriesOf('routine')).toBe(1);
    expect(await queriesDuring(phone, () => runTask(phone))).toBe(1);
  });

  test('at 00:30 the app asks about yesterday each time, and the task only once', async () => {
    const { queriesOf } = await afterOneRead();
    setTime('2027-04-11T00:30');
    expect(await queriesOf('background')).toBe(2);
    expect(await queriesOf('background')).toBe(1);
    expect(await queriesOf('routine')).toBe(2);
  });

  test('a read two hours after a day’s end settles it, with what came late', async () => {
    const { phone, state, queriesOf } = await afterOneRead({ now: '2027-04-11T01:59' });
    expect(state().days['2027-04-10'].settled).toBe(false);
    phone.use(used('2027-04-10T23:59', 5 * MB));
    setTime('2027-04-11T02:00');
    expect(await queriesOf('background')).toBe(2);
    expect(state().days['2027-04-10']).toMatchObject({ bytes: 105 * MB, settled: true });
    expect(await queriesOf('routine')).toBe(1);
  });

  test('after days away, only the unsettled day and the missing ones are read', async () => {
    const { queriesOf } = await afterOneRead();
    setTime('2027-04-14T12:00');
    expect(await queriesOf('routine')).toBe(5);
  });

  test('pull to refresh reads this cycle again', async () => {
    const { phone, budget, queriesOf } = await afterOneRead();
    phone.use(used('2027-04-02', 50 * MB));
    expect(await queriesOf('wholeCycle')).toBe(10);
    expect(budget().usedBytes).toBe(150 * MB);
  });

  test('a zone change reads both cycles again, by the new midnights', async () => {
    const traffic = [used('2027-03-31T23:00', GB)];
    const { phone, state, budget, queriesOf } = await afterOneRead({ traffic });
    phone.setZone('Europe/Berlin');
    expect(await queriesOf('background')).toBe(31 + 10);
    expect(budget().usedBytes).toBe(GB);
    expect(state().days['2027-03-31'].bytes).toBe(0);
  });
});

describe('requests that overlap', () => {
  async function duringASlowRead(options) {
    const app = await afterOneRead(options);
    const queriesBefore = app.phone.queries;
    app.phone.setFault('slow');
    void app.runtime.refresh();
    await settle(1000);
    return { ...app, queries: () => app.phone.queries - queriesBefore };
  }

  test('concurrent requests share one read', async () => {
    const { runtime, queries } = await duringASlowRead();
    await Promise.all([runtime.refresh(), runtime.refreshInBackground(), settle(60_000)]);
    expect(queries()).toBe(1);
  });

  test('a pull does not make do with a lighter read', async () => {
    const { runtime, queries } = await duringASlowRead();
    await Promise.all([runtime.refresh('wholeCycle'), settle(60_000)]);
    expect(queries()).toBe(1 + 10);
  });

  test('a read that began before a save does not undo it', async () => {
    const traffic = [used('2027-04-10', GB, { app: CHAT }), used('2027-04-10', MB)];
    const { phone, runtime, budget } = await duringASlowRead({ traffic });
    await runtime.savePlan({ amountBytes: 42 * GB, freeApps: [CHAT] });
    await settle(60_000);
    expect(budget()).toMatchObject({ usedTodayBytes: MB, allowanceBytes: 42 * GB });
    expect(phone.widget()).toMatchObject({ usedTodayBytes: MB, targetTodayBytes: 2 * GB });
  });

  test('a read that runs past midnight is made again for the new day', async () => {
    const { budget } = await duringASlowRead({ now: '2027-04-10T23:59:58' });
    await settle(60_000);
    expect(budget()).toMatchObject({ today: { date: '2027-04-11' }, usedTodayBytes: 0 });
  });

  test('a second try is not made by another zone’s midnights', async () => {
    const traffic = [used('2027-04-10T01:00', GB)];
    const { phone, budget } = await duringASlowRead({ traffic });
    phone.state.setState({ zone: 'America/Santiago', access: 'denied' });
    await settle(SLOW_READ_MS);
    phone.state.setState({ zone: 'UTC', access: 'granted' });
    await settle(60_000);
    expect(budget().usedTodayBytes).toBe(GB);
  });
});

describe('a read that fails', () => {
  test('is tried once more', async () => {
    const { phone, runtime, budget } = await afterOneRead();
    jest.spyOn(phone.services.usage, 'readDaily').mockRejectedValueOnce(new Error('busy'));
    phone.use(used('2027-04-10', MB));
    await runtime.refresh();
    expect(budget().usedTodayBytes).toBe(101 * MB);
  });

  test('then stores denied and shows the hint, with no zero and nothing erased', async () => {
    const { phone, state, budget, queriesOf } = await afterOneRead();
    const { plan, history } = phone.storage.items;
    phone.setFault('throws');
    expect(await queriesOf('routine')).toBe(2);
    expect(state().access).toBe('failed');
    expect(budget()).toBeNull();
    expect(phone.widget().face).toBeNull();
    expect(phone.widget().prompt.text).toBe('Open app to grant access');
    expect(phone.stored('usage').permission).toBe('denied');
    expect(phone.stored('usage').days.at(-1).bytes).toBe(100 * MB);
    expect(phone.storage.items).toMatchObject({ plan, history });
  });

  test('is cleared by the next good read, in the background too', async () => {
    const { phone } = await afterOneRead({ fault: 'throws' });
    expect(phone.stored('usage').readFailed).toBe(true);
    phone.setFault('none');
    await runTask(phone);
    expect(phone.stored('usage')).toMatchObject({ permission: 'granted', readFailed: false });
    expect(phone.widget().usedTodayBytes).toBe(100 * MB);
  });

  test('is told apart from revoked access', async () => {
    const { phone, runtime, state, budget } = await afterOneRead();
    phone.setAccess('denied');
    await runtime.refresh();
    expect(state()).toMatchObject({ access: 'denied', everGranted: true });
    expect(budget()).toBeNull();
  });
});
