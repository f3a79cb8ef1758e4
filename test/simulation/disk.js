export const KEYS = [
  'plan',
  'usage',
  'usage.apps',
  'history',
  'history.copy',
  'preferences',
  'widget',
  'alerts',
];

/** A change that leaves a valid value, such as one digit, cannot be told from a true one. */
export const DAMAGES = [
  (text) => text.slice(0, text.length >> 1),
  (text) => text.replace('"version":1', '"version":99'),
  () => '{"version":1,"data":7}',
  () => '',
];

/** The phone's storage, which outlives each launch and can fail or be damaged key by key. */
export function createDisk() {
  const items = new Map();
  const damaged = new Set();
  const disk = {
    unreadable: [],
    unwritable: [],
    isSlow: false,

    read(key) {
      if (disk.unreadable.includes(key)) throw new Error(`Cannot read ${key}`);
      return items.get(key) ?? null;
    },
    write(key, text) {
      if (disk.unwritable.includes(key)) throw new Error(`Cannot write ${key}`);
      items.set(key, text);
      damaged.delete(key);
    },
    damage(key, change) {
      if (!items.has(key) || damaged.has(key)) return;
      items.set(key, change(items.get(key)));
      damaged.add(key);
    },
    isDamaged: (key) => damaged.has(key),
    holds: (text) => [...items.values()].includes(text),
  };
  return disk;
}
