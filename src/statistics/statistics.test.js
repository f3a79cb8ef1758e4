import { daysWith, english, entry, noonOf, planWith, wordsIn } from '../../test/support/engine';
import { GB, MB } from '../amounts/units';
import { changePlan } from '../plan/changePlan';
import { appsCsv, daysCsv } from './csv';
import { cycleStatsOf, endedCycles } from './cycleStats';
import { searchApps } from './searchApps';
import { seriesOf } from './series';

const days = daysWith({ '2027-02-10': 1, '2027-03-09': 15.5, '2027-03-04': 15.5, '2027-04-02': 5 });
const statsOn = (date, plan = planWith()) => cycleStatsOf(plan, days, '2027-04-10', date);

test('the average is over the days so far, or over the whole of an ended cycle', () => {
  expect([statsOn('2027-04-01').averageBytes, statsOn('2027-03-01').averageBytes]).toEqual([
    GB / 2,
    GB,
  ]);
});

test('a tie for the busiest day goes to the earlier date', () => {
  expect(statsOn('2027-03-01').busiest.date).toBe('2027-03-04');
});

test('each day keeps the adaptive target that it had that morning', () => {
  const targets = statsOn('2027-04-01').elapsed.map((day) => day.targetBytes);
  expect(targets.slice(0, 3)).toEqual([GB, (30 * GB) / 29, (25 * GB) / 28]);
});

test('an ended cycle is judged by the plan amount of its time', () => {
  const raised = changePlan(planWith(), { amountBytes: 50 * GB }, noonOf('2027-04-03'));
  expect(statsOn('2027-03-01', raised).allowanceBytes).toBe(30 * GB);
  expect(statsOn('2027-04-01', raised).allowanceBytes).toBe(50 * GB);
});

test('earlier cycles go back to the first usage, whose cycle is only partly recorded', () => {
  const cycles = endedCycles(planWith(), days, '2027-04-10');
  expect(cycles.map(({ start }) => [start, statsOn(start).partlyRecorded])).toEqual([
    ['2027-03-01', false],
    ['2027-02-01', true],
  ]);
});

test.each([
  ['ordinary days', [300, 500, 900], 1024],
  ['one huge day', [300, 500, 400, 20_000], 1536],
  ['no usage', [0, 0], 512],
])('a chart of %s is scaled so that the usual day can be read', (_, megabytes, top) => {
  const bars = megabytes.map((size) => ({ bytes: size * MB, targetBytes: 500 * MB }));
  expect(seriesOf(bars, 30).topBytes).toBe(top * MB);
});

test('a light user’s soaring target leaves the scale instead of flattening the bars', () => {
  const bars = [1, 1.4, 2, 6, 25].map((size) => ({ bytes: 160 * MB, targetBytes: size * GB }));
  expect(seriesOf(bars, 30)).toMatchObject({ topBytes: 1.5 * GB, targets: [GB, 1.4 * GB, 2 * GB] });
});

test('a search ignores case, spaces and accents, and takes symbols as they are', () => {
  const apps = [{ label: 'Météo Plus' }, { label: 'C++ (notes)' }];
  expect(searchApps(apps, ' METEOp ')).toEqual([apps[0]]);
  expect(searchApps(apps, '+ (')).toEqual([apps[1]]);
});

describe('the export', () => {
  const twoDays = (change) =>
    cycleStatsOf(
      planWith({ mode: 'fixed', ...change }),
      daysWith({ '2027-04-01': [1.5, 0.5] }),
      '2027-04-02',
      '2027-04-02',
    );

  test('lists each day with its target', () => {
    expect(daysCsv(twoDays(), english)).toBe(
      '\ufeffDate,Used (MB),Target (MB)\r\n2027-04-01,1536.000,1024.000\r\n2027-04-02,0.000,1024.000\r\n',
    );
  });

  test('adds up to the cycle’s total with free apps and a carrier match', () => {
    const stats = twoDays({
      freeApps: [{ packageName: 'example.chat', label: 'Chatter' }],
      carrierMatches: [{ ...entry(1, '2027-04-02', 0.75), figure: 'used', gapBytes: -256 * MB }],
    });
    expect(stats.usedBytes).toBe(768 * MB);
    expect(daysCsv(stats, english).split('\r\n').slice(1, -1)).toEqual([
      '2027-04-01,1024.000,1024.000,512.000',
      '2027-04-02,0.000,1024.000,0.000',
      'Carrier match,-256.000,,',
    ]);
  });

  test('uses semicolons where the comma is the decimal mark', () => {
    expect(daysCsv(twoDays(), wordsIn('de'))).toContain('\r\n2027-04-01;1536,000;1024,000\r\n');
  });

  test.each([
    ['=SUM(A1)', "'=SUM(A1)"],
    [' +1 Chat', "' +1 Chat"],
    ['@home', "'@home"],
    ['-=x,y', `"'-=x,y"`],
    ['007', "'007"],
    ['Say "hi", all', '"Say ""hi"", all"'],
    ['a;=1\nb', '"a;=1\nb"'],
    ['Fotos 📷', 'Fotos 📷'],
  ])('keeps an app named %j as text', (label, cell) => {
    expect(appsCsv([{ label, packageName: 'example.app', bytes: MB }], english)).toBe(
      `\ufeffApp,Package,Used (MB)\r\n${cell},example.app,1.000\r\n`,
    );
  });
});
