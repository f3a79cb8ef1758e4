import { phoneWith, runTask, setTime, settle, used } from '../../test/support/phone';
import { GB, MB } from '../amounts/units';
import { addDays, HOUR_MS } from '../calendar/dates';
import { selectBudget } from './state';

const stateAfterTask = async (phone) => (await runTask(phone)).store.getState();

function taskAt(phone, utc) {
  setTime(utc);
  return stateAfterTask(phone);
}

test('in Sydney a cycle begins on Mar 1 at 08:30, though it is Feb 28 in UTC', async () => {
  const traffic = [used('2027-02-28T12:59', GB), used('2027-02-28T13:00', MB)];
  const phone = phoneWith({ now: '2027-02-28T21:30', zone: 'Australia/Sydney', traffic });
  expect(selectBudget(await stateAfterTask(phone))).toMatchObject({
    cycle: { start: '2027-03-01', daysLeft: 31 },
    usedBytes: MB,
  });
});

test('in Kathmandu Jan 10 starts on Jan 9 at 18:15 UTC', async () => {
  const traffic = [used('2027-01-09T18:14:59', GB), used('2027-01-09T18:15', MB)];
  const phone = phoneWith({ now: '2027-01-09T18:15', zone: 'Asia/Kathmandu', traffic });
  const state = await stateAfterTask(phone);
  expect(selectBudget(state).today).toMatchObject({ date: '2027-01-10', usedBytes: MB });
  expect(state.days['2027-01-09'].bytes).toBe(GB);
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('in Berlin %s is one bar of %i hours', async (date, hours) => {
  const traffic = Array.from({ length: 72 }, (_, hour) => ({
    at: new Date(Date.parse(date) + (hour - 36) * HOUR_MS).toISOString(),
    bytes: MB,
  }));
  const now = `${addDays(date, 1)}T12:00`;
  const phone = phoneWith({ now, zone: 'Europe/Berlin', plan: { renewalDay: 15 }, traffic });
  const { ledgerDays } = selectBudget(await stateAfterTask(phone));
  const barsOn = (wanted) => ledgerDays.filter((day) => day.date === wanted);
  expect(barsOn(addDays(date, -1))).toMatchObject([{ bytes: 24 * MB }]);
  expect(barsOn(date)).toMatchObject([{ bytes: hours * MB }]);
});

describe.each([
  ['62 days', '2027-06-11'],
  ['three years', '2030-04-10'],
])('the clock jumps %s ahead, a read runs, and it is corrected', (_, wrongDate) => {
  async function afterTheJump() {
    const phone = phoneWith({ traffic: [used('2027-03-02', GB), used('2027-04-10', MB)] });
    await runTask(phone);
    phone.use(used(wrongDate, 7 * MB));
    await taskAt(phone, `${wrongDate}T12:00`);
    await taskAt(phone, '2027-04-10T12:05');
    return phone;
  }

  test('later days count as usual', async () => {
    const phone = await afterTheJump();
    phone.use(used('2027-04-12', 200 * MB));
    expect(selectBudget(await taskAt(phone, '2027-04-14T12:00')).usedBytes).toBe(201 * MB);
  });

  test('no history is lost, though the jump made Android forget it', async () => {
    const { storage } = await afterTheJump();
    const forgetful = phoneWith({ items: storage.items, zone: 'Europe/Berlin' });
    expect((await taskAt(forgetful, '2027-04-10T13:00')).days['2027-03-02']).toMatchObject({
      bytes: GB,
      zone: 'Europe/Berlin',
    });
  });
});

describe('a clock set back', () => {
  test('makes the task read a day again that it had already read to its end', async () => {
    const phone = phoneWith({ now: '2027-04-10T00:30' });
    await runTask(phone);
    await taskAt(phone, '2027-04-08T12:00');
    phone.use(used('2027-04-09', GB));
    expect(selectBudget(await taskAt(phone, '2027-04-10T00:45')).usedBytes).toBe(GB);
  });

  test('is noticed in the middle of a read', async () => {
    const phone = phoneWith({ now: '2027-04-10T02:30', fault: 'slow' });
    void runTask(phone);
    await settle(1000);
    setTime('2027-04-10T00:05');
    await settle(10_000);
    phone.setFault('none');
    phone.use(used('2027-04-09T23:59', GB));
    expect(selectBudget(await taskAt(phone, '2027-04-10T12:00')).usedBytes).toBe(GB);
  });
});
