import { memoryStorage, PLAN } from '../../test/support/phone';
import { nextReadNumber, unsettleAfter } from './days';
import { createUsageStorage } from './usageStorage';

const TODAY = '2027-04-10';

function day(bytes, readNumber = 1, more = {}) {
  return { bytes, zone: 'UTC', readAt: 1000, readNumber, settled: true, ...more };
}

const DAYS = { '2026-06-01': day(1), '2027-03-05': day(2), [TODAY]: day(3) };
const GRANTED = { access: 'granted', everGranted: true, lastRead: null };

/** One launch over `items`, with the keys that it cannot read or write. */
async function launch(items, { unreadable = [], unwritable = [] } = {}) {
  const { getItem, setItem } = memoryStorage(items);
  const refuse = () => Promise.reject(new Error('storage failed'));
  const writes = [];
  const storage = createUsageStorage({
    getItem: (key) => (unreadable.includes(key) ? refuse() : getItem(key)),
    setItem(key, text) {
      if (unwritable.includes(key)) return refuse();
      writes.push({ key, leaves: { ...items, [key]: text } });
      return setItem(key, text);
    },
  });
  const usage = await storage.load();
  const save = (days, today = TODAY) => storage.save({ ...GRANTED, days }, PLAN, today);
  return { days: usage.days, save, writes };
}

async function saved() {
  const items = {};
  await (await launch(items)).save(DAYS);
  return items;
}

test('the cache holds two cycles, and the history every day, each with a version', async () => {
  const items = await saved();
  expect(JSON.parse(items.history)).toEqual({ version: 1, data: DAYS });
  expect(JSON.parse(items.usage)).toMatchObject({
    version: 1,
    data: {
      days: [
        { date: '2027-03-05', cycleStart: '2027-03-01', bytes: 2 },
        { date: TODAY, cycleStart: '2027-04-01', bytes: 3 },
      ],
    },
  });
});

test('a change to today alone writes only the cache', async () => {
  const items = await saved();
  const { days, save, writes } = await launch(items);
  await save({ ...days, [TODAY]: day(4, 2) });
  expect(writes).toMatchObject([{ key: 'usage' }]);
  expect((await launch(items)).days[TODAY].bytes).toBe(4);
});

describe('damage', () => {
  test.each(['usage', 'history', 'history.copy'])(
    'a damaged %s loses no day, and is rebuilt',
    async (key) => {
      const sound = await saved();
      const items = { ...sound, [key]: sound[key].replace('"bytes":2', '"bytes":-2') };
      const { days, save } = await launch(items);
      expect(days).toEqual(DAYS);
      await save(days);
      expect(items).toEqual(sound);
    },
  );

  test('a kill between the history and its copy leaves no trap for later damage', async () => {
    const killed = await launch(await saved());
    await killed.save({ ...killed.days, '2026-06-02': day(7, 2), [TODAY]: day(4, 2) });
    const items = killed.writes[0].leaves;
    const next = await launch(items);
    const days = { ...next.days, [TODAY]: day(9, nextReadNumber(next.days)) };
    await next.save(days);
    expect((await launch({ ...items, history: '{' })).days).toEqual(days);
  });

  test('a damaged history whose last good copy will not open stops the load', async () => {
    const items = { ...(await saved()), history: '{' };
    await expect(launch(items, { unreadable: ['history.copy'] })).rejects.toThrow('storage failed');
  });
});

describe('a day that only the cache holds, once the cycles have moved past it', () => {
  async function movedOn(faults) {
    const items = await saved();
    const first = await launch(items);
    await first.save({ ...first.days, [TODAY]: day(4, 2) });
    const { days, save, writes } = await launch(items, faults);
    await save({ ...days, '2027-08-01': day(5, 3) }, '2027-08-01');
    return { items, writes };
  }

  test('outlasts a kill after any write', async () => {
    const { writes } = await movedOn();
    const restarts = await Promise.all(writes.map(({ leaves }) => launch(leaves)));
    expect(restarts.map(({ days }) => days[TODAY].bytes)).toEqual([4, 4, 4]);
  });

  test.each(['history', 'history.copy'])('outlasts a failure to write %s', async (key) => {
    const { items } = await movedOn({ unwritable: [key] });
    expect((await launch(items)).days[TODAY].bytes).toBe(4);
  });
});

describe('when the cache and the history disagree', () => {
  test.each(['usage', 'history'])(
    'the later read wins over an unwritten %s, though its clock was earlier',
    async (key) => {
      const items = await saved();
      const { days, save } = await launch(items, { unwritable: [key] });
      await save({ ...days, '2027-03-05': day(9, 2, { readAt: 1 }) });
      expect((await launch(items)).days['2027-03-05'].bytes).toBe(9);
    },
  );

  test('a day that a clock set back has unsettled stays so', async () => {
    const items = await saved();
    const { days, save } = await launch(items, { unwritable: ['history'] });
    await save(unsettleAfter(days, 999), '2027-03-01');
    expect((await launch(items)).days['2027-03-05'].settled).toBe(false);
  });

  test('a cache that one launch had to go without does not undo that launch’s reads', async () => {
    const items = await saved();
    const first = await launch(items);
    await first.save({ ...first.days, [TODAY]: day(4, 50) });
    const second = await launch(items, { unreadable: ['usage'], unwritable: ['usage'] });
    await second.save({ ...second.days, [TODAY]: day(9, 2) }, '2027-04-11');
    expect((await launch(items)).days[TODAY].bytes).toBe(9);
  });
});
