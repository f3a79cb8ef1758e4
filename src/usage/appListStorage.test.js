import appsInUsage from '../../test/fixtures/storage-with-apps-in-usage.json';
import { phoneWith, runTask } from '../../test/support/phone';

const { apps, appsScope } = JSON.parse(appsInUsage.usage).data;
const LIST = { zone: 'UTC', scope: appsScope, apps };

const upgradedPhone = () => phoneWith({ now: '2027-01-08T14:25', items: { ...appsInUsage } });
const listsIn = ({ details }) =>
  Object.values(details.apps.answers.getState()).map(({ value }) => value);

test('a list inside the usage moves to its own key, and opens from there', async () => {
  const phone = upgradedPhone();
  await runTask(phone);
  expect(phone.stored('usage.apps')).toEqual(LIST);
  expect(phone.stored('usage')).not.toHaveProperty('apps');
  expect(listsIn(await runTask(phone))).toEqual([LIST]);
});

test('a background refresh writes neither the apps nor the history again', async () => {
  const phone = upgradedPhone();
  await runTask(phone);
  const setItem = jest.spyOn(phone.storage, 'setItem');
  await runTask(phone);
  expect(setItem.mock.calls.map(([key]) => key).sort()).toEqual(['usage', 'widget']);
});

test('a list that could not be written goes out with the next refresh', async () => {
  const phone = upgradedPhone();
  const { setItem } = phone.storage;
  phone.storage.setItem = (key, text) =>
    key === 'usage.apps' ? Promise.reject(new Error('disk full')) : setItem(key, text);
  const runtime = await runTask(phone);
  phone.storage.setItem = setItem;
  await runtime.refreshInBackground();
  expect(phone.stored('usage.apps')).toEqual(LIST);
});

test('a damaged list does not stop a refresh', async () => {
  const phone = phoneWith({ items: { 'usage.apps': '{"version":1,"da' } });
  expect(listsIn(await runTask(phone))).toEqual([]);
  expect(phone.widget().daysLeft).toBe(21);
});
