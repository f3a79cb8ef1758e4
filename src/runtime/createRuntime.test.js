import { phoneWith, PLAN, runTask, setTime, settle, used } from '../../test/support/phone';
import { GB } from '../amounts/units';
import { createRuntime } from './createRuntime';
import { selectBudget } from './state';

const createdAt = '2027-01-01T00:00:00.000Z';
const WHOLE_PLAN = { ...PLAN, createdAt, updatedAt: createdAt };

test('a save is followed by a read', async () => {
  const phone = phoneWith();
  const { store, savePlan } = await runTask(phone);
  phone.use(used('2027-04-10', GB));
  await savePlan({ mode: 'fixed' });
  await settle();
  expect(selectBudget(store.getState()).usedTodayBytes).toBe(GB);
});

test('a save that cannot be stored rejects and changes nothing', async () => {
  const phone = phoneWith();
  const { store, savePlan } = await runTask(phone);
  jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('disk full'));
  await expect(savePlan({ mode: 'fixed' })).rejects.toThrow('disk full');
  expect(store.getState().plan.mode).toBe('adaptive');
});

test.each([
  ['cut short', '{"version":1,"data":{"amountBy'],
  ['out of range', JSON.stringify({ version: 1, data: { ...WHOLE_PLAN, renewalDay: 32 } })],
  ['from a later version', JSON.stringify({ version: 2, data: WHOLE_PLAN })],
])('a plan that is %s is reported, and kept even after a new one is saved', async (_, plan) => {
  const phone = phoneWith({ items: { plan } });
  const { store, savePlan } = await runTask(phone);
  expect(store.getState()).toMatchObject({ plan: null, planUnreadable: true });
  expect(phone.storage.items.plan).toBe(plan);

  await savePlan(PLAN);
  expect(store.getState()).toMatchObject({ plan: PLAN, planUnreadable: false });
  expect(phone.storage.items['plan.unreadable']).toBe(plan);
});

test.each(['plan', 'preferences', 'history'])(
  'nothing is written while the %s will not load, and a later try opens',
  async (failing) => {
    const phone = phoneWith();
    const { getItem } = phone.storage;
    phone.storage.getItem = (key) => (key === failing ? Promise.reject(new Error()) : getItem(key));
    const setItem = jest.spyOn(phone.storage, 'setItem');

    const runtime = await runTask(phone);
    expect(runtime.store.getState().storage).toBe('failed');
    await expect(runtime.savePlan(PLAN)).rejects.toThrow('not open');
    await expect(runtime.savePreferences(() => ({ scheme: 'dark' }))).rejects.toThrow('not open');
    expect(setItem).not.toHaveBeenCalled();

    phone.storage.getItem = getItem;
    expect(await runtime.open()).toBe(true);
  },
);

describe('whether access was ever granted', () => {
  const atLaunch = async (phone) => {
    const { open, store } = createRuntime(phone.services);
    await open();
    return store.getState().everGranted;
  };

  test('is no until it is granted, and stays yes after it is revoked', async () => {
    const phone = phoneWith({ access: 'denied' });
    await runTask(phone);
    expect(await atLaunch(phone)).toBe(false);
    phone.setAccess('granted');
    expect(await atLaunch(phone)).toBe(true);

    await runTask(phone);
    phone.setAccess('denied');
    await runTask(phone);
    expect(await atLaunch(phone)).toBe(true);
  });

  test('is yes after a good read, though the first check for access failed', async () => {
    const phone = phoneWith({ access: 'denied' });
    const { store, refresh } = await runTask(phone);
    phone.setAccess('granted');
    jest
      .spyOn(phone.services.usage, 'hasPermission')
      .mockRejectedValueOnce(new Error('busy'))
      .mockRejectedValueOnce(new Error('busy'));
    await refresh();
    expect(store.getState().access).toBe('failed');
    await refresh();
    expect(store.getState()).toMatchObject({ access: 'granted', everGranted: true });
  });
});

describe.each([
  ['on the morning of a renewal in Sydney', 'Australia/Sydney', '2027-03-31T21:30', 15],
  ['on the evening before one in Lima', 'America/Lima', '2027-04-01T02:00', 45],
])('Setup %s counts by its local date', (_, zone, now, carriedGigabytes) => {
  const first = { ...PLAN, amountBytes: 60 * GB, rollover: true };

  test.each(['typed', 'stored without that date'])('when the plan is %s', async (how) => {
    const plan = how === 'typed' ? null : { ...first, createdAt: `${now}:00.000Z` };
    const phone = phoneWith({ now, zone, plan, traffic: [used('2027-03-01', 15 * GB)] });
    const { store, savePlan } = await runTask(phone);
    if (!plan) await savePlan(first);
    setTime('2027-04-02T12:00');
    await savePlan({ amountBytes: 30 * GB });
    await settle();
    expect(selectBudget(store.getState()).carriedBytes).toBe(carriedGigabytes * GB);
  });
});
