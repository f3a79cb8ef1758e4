import { phoneWith, runTask, settle, used } from '../../test/support/phone';
import { GB, MB } from '../amounts/units';
import { MINUTE_MS } from '../calendar/dates';
import { selectBudget } from './state';
import { watchWhileVisible } from './watchWhileVisible';

function watched() {
  const phone = phoneWith();
  const refresh = jest.fn();
  return { phone, refresh, stop: watchWhileVisible(phone.services, refresh) };
}

test('the app reads on launch and each minute while in view', async () => {
  const { refresh } = watched();
  expect(refresh).toHaveBeenCalledTimes(1);
  await settle(3 * MINUTE_MS);
  expect(refresh).toHaveBeenCalledTimes(4);
});

test('it reads nothing out of view, and at once on its return', async () => {
  const { phone, refresh } = watched();
  phone.leave();
  await settle(10 * MINUTE_MS);
  expect(refresh).toHaveBeenCalledTimes(1);
  phone.resume();
  expect(refresh).toHaveBeenCalledTimes(2);
});

test('it reads no more once the screens are gone', async () => {
  const { phone, refresh, stop } = watched();
  stop();
  phone.resume();
  await settle(10 * MINUTE_MS);
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('it reads at midnight, without waiting for the minute', async () => {
  const traffic = [used('2027-04-10T23:50', 500 * MB)];
  const phone = phoneWith({ now: '2027-04-10T23:59:45', traffic });
  const { store, refresh } = await runTask(phone);
  watchWhileVisible(phone.services, refresh);
  await settle(15_000);
  expect(selectBudget(store.getState()).today).toMatchObject({
    date: '2027-04-11',
    usedBytes: 0,
    targetBytes: (30 * GB - 500 * MB) / 20,
  });
});
