import { relative, sep } from 'node:path';

import { GB, MB } from '../../src/amounts/units';
import { phoneWith, queriesDuring, setTime, settle, used } from '../support/phone';
import { coldStart } from './support/coldStart';

const ONLY_FOR_SCREENS =
  /^(app|components)\/|node_modules\/(@react-navigation|@shopify|@expo\/vector-icons|react-native-(gifted-charts|screens|svg|reanimated|gesture-handler)|expo-(haptics|sharing|file-system|image))\//;

const onTarget = () => phoneWith({ traffic: [used('2027-04-05', 9 * GB)] });

test('from a cold start the task waits for storage, then publishes the day’s figures', async () => {
  const phone = onTarget();
  const { getItem } = phone.storage;
  phone.storage.getItem = (key) => new Promise((done) => setTimeout(done, 1000, getItem(key)));
  const finished = jest.fn();

  coldStart(phone).runTask().then(finished);
  await settle(999);
  expect(finished).not.toHaveBeenCalled();
  expect(phone.widget()).toBeNull();

  await settle(10_000);
  expect(finished).toHaveBeenCalled();
  expect(phone.widget().face.texts).toMatchObject({ amount: '1.0 GB', caption: 'left today' });
});

test('after a reboot, one system query takes 100 MB of use off the widgets', async () => {
  const phone = onTarget();
  await coldStart(phone).runTask();
  phone.use(used('2027-04-10T12:05', 100 * MB));
  setTime('2027-04-10T12:15');

  expect(await queriesDuring(phone, coldStart(phone).runTask)).toBe(1);
  expect(phone.widget().leftTodayBytes).toBe(GB - 100 * MB);
});

test('the task loads no screen, chart or navigation code', async () => {
  await coldStart(onTarget()).runTask();
  const loaded = Object.keys(require.cache).map((path) =>
    relative(`${__dirname}/../..`, path).replaceAll(sep, '/'),
  );
  expect(loaded).toContain('src/runtime/createRuntime.ts');
  expect(loaded.filter((path) => ONLY_FOR_SCREENS.test(path))).toEqual([]);
});

test('a refresh that throws still ends the task, and the widgets keep their snapshot', async () => {
  const phone = onTarget();
  const { runTask } = coldStart(phone);
  await runTask();
  const published = phone.widget();
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  phone.setZone('No/Such_Zone');
  await expect(runTask()).resolves.toBeUndefined();
  expect(warn).toHaveBeenCalledTimes(1);
  expect(phone.widget()).toBe(published);
});

test('in a build without the module the task ends at once', async () => {
  await expect(coldStart(null).runTask()).resolves.toBeUndefined();
});
