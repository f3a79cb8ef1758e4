import { groupUids } from './groupUids';

const counted = (uid, bytes, foregroundBytes = 0) => ({ uid, bytes, foregroundBytes });
const nameAll = async (uids) =>
  uids.map((uid) => ({ uid, packageName: `example.app${uid}`, label: 'Notes', iconUri: null }));
const summary = (rows) => rows.map(({ uid, kind, bytes }) => [uid, kind, bytes]);

test('tethering, removed apps and all of Android’s own uids each make one row, largest first', async () => {
  const usage = [
    counted(0, 1),
    counted(1051, 2),
    counted(1_001_000, 3),
    counted(-4, 7),
    counted(-5, 9),
  ];
  expect(summary(await groupUids(usage, nameAll))).toEqual([
    [-5, 'tethering', 9],
    [-4, 'removed', 7],
    [1000, 'system', 6],
  ]);
});

test('a sandbox counts towards the app that runs it', async () => {
  expect(await groupUids([counted(20_123, 5, 1), counted(10_123, 10, 4)], nameAll)).toMatchObject([
    { uid: 10_123, label: 'Notes', bytes: 15, foregroundBytes: 5, countedUids: [20_123, 10_123] },
  ]);
});

test('two apps with one name stay two rows, and an idle app makes none', async () => {
  const rows = await groupUids(
    [counted(10_001, 1), counted(10_002, 2), counted(10_003, 0)],
    nameAll,
  );
  expect(rows.map(({ packageName }) => packageName)).toEqual([
    'example.app10002',
    'example.app10001',
  ]);
});

test('a failed look-up of names loses no row and no byte', async () => {
  const rows = await groupUids([counted(10_001, 5)], () => Promise.reject(new Error('No names')));
  expect(rows).toMatchObject([
    { uid: 10_001, kind: 'app', bytes: 5, label: '', packageName: null },
  ]);
});
