import {
  coroutinesWithoutArrow,
  narrowNumbers,
  unequalChoices,
  unequalFunctions,
  unequalNames,
  unequalRecords,
  unequalSnapshotFields,
} from './support/contractChecks';
import { broken, sources } from './support/sources';

test.each([
  ['the functions, their parameters and which are async', unequalFunctions],
  ['the fields of every record', unequalRecords],
  ['the fields of the snapshot', unequalSnapshotFields],
  ['the names of the module, the headless task and the link to Today', unequalNames],
  ['the kinds of widget and the prompt icons', unequalChoices],
])('TypeScript and Kotlin agree on %s', (_title, check) => {
  expect(check(sources)).toEqual([]);
});

test('Kotlin keeps no byte count or timestamp in an Int', () => {
  expect(narrowNumbers(sources)).toEqual([]);
});

test('every coroutine spells out its parameter list', () => {
  expect(coroutinesWithoutArrow(sources)).toEqual([]);
});

test.each([
  ['a dropped arrow', coroutinesWithoutArrow, 'GigadayModule.kt', '{ ->', '{'],
  ['a renamed function', unequalFunctions, 'GigadayModule.kt', '"zone"', '"timeZone"'],
  ['a lost parameter', unequalFunctions, 'native.ts', 'whenMs: number, ', ''],
  ['a parameter of another type', unequalFunctions, 'GigadayModule.kt', 'String?', 'String'],
  ['a function made async', unequalFunctions, 'GigadayModule.kt', ' Function(', ' AsyncFunction('],
  ['a property without @Field', unequalRecords, 'Records.kt', '@Field val label', 'val label'],
  ['a renamed record field', unequalRecords, 'source.ts', 'foregroundBytes', 'frontBytes'],
  ['a byte count in an Int', narrowNumbers, 'Records.kt', 'bytes: Long', 'bytes: Int'],
  ['a misspelt key', unequalSnapshotFields, 'SnapshotJson.kt', '"expiresAtMs"', '"expiresAt"'],
  ['an unread text', unequalSnapshotFields, 'snapshot.ts', 'caption:', 'pace: string; caption:'],
  ['a field of another type', unequalSnapshotFields, 'snapshot.ts', 'Up: boolean', 'Up: number'],
  ['a face taken for granted', unequalSnapshotFields, 'SnapshotJson.kt', 'optJSON', 'getJSON'],
  ['a renamed task', unequalNames, 'RefreshTask.kt', '"GigadayRefresh"', '"Refresh"'],
  ['a renamed module', unequalNames, 'GigadayModule.kt', '"Gigaday"', '"Usage"'],
  ['another link', unequalNames, 'OpenToday.kt', '://today', '://home'],
  ['an icon that Kotlin lacks', unequalChoices, 'snapshot.ts', "'lock'", "'lock' | 'bell'"],
])('%s is caught', (_title, check, file, right, wrong) => {
  expect(check(broken(file, right, wrong))).not.toEqual([]);
});
