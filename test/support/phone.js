import { createPhone } from '../../dev/phone/phone';
import { GB } from '../../src/amounts/units';
import { createRuntime } from '../../src/runtime/createRuntime';

/** April 2027 has 30 days, so this plan is 1 GB a day there. */
export const PLAN = { amountBytes: 30 * GB, displayUnit: 'GB', renewalDay: 1, mode: 'adaptive' };

export const VIDEO = { uid: 10001, packageName: 'example.video', label: 'Streamly' };
export const CHAT = { uid: 10002, packageName: 'example.chat', label: 'Chatter' };

/** Traffic at a UTC time, or at 08:00 UTC of a date. */
export function used(when, bytes, more) {
  return { at: when.includes('T') ? `${when}Z` : `${when}T08:00Z`, bytes, ...more };
}

export function memoryStorage(items = {}) {
  return {
    items,
    getItem: async (key) => items[key] ?? null,
    setItem: async (key, value) => void (items[key] = value),
  };
}

export const setTime = (utc) => jest.setSystemTime(new Date(`${utc}Z`));

/** Lets every pending promise, and every timer due within `ms`, run. */
export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** A simulated phone under fake timers, with a plan stored unless `plan` is null. */
export function phoneWith({
  now = '2027-04-10T12:00',
  plan = {},
  traffic = [],
  items,
  ...state
} = {}) {
  jest.useFakeTimers({ now: new Date(`${now}Z`) });
  const storage = memoryStorage(items);
  if (plan) {
    const createdAt = '2026-01-01T00:00:00.000Z';
    const data = { ...PLAN, createdAt, updatedAt: createdAt, ...plan };
    storage.items.plan ??= JSON.stringify({ version: 1, data });
  }
  const phone = createPhone(storage, traffic, { access: 'granted', zone: 'UTC', ...state });
  return Object.assign(phone, {
    storage,
    stored: (key) => JSON.parse(storage.items[key]).data,
    widget: () => phone.state.getState().snapshot,
  });
}

/** The background task in a new process, with no screen mounted. */
export async function runTask(phone) {
  const runtime = createRuntime(phone.services);
  await runtime.refreshInBackground();
  return runtime;
}

export async function queriesDuring(phone, action) {
  const before = phone.queries;
  await action();
  return phone.queries - before;
}
