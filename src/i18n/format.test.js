import { english } from '../../test/support/engine';
import { GB, MB } from '../amounts/units';
import { createFormat } from './format';

const { format } = english;

test.each([
  [0, '0.0 MB'],
  [-1, '0.0 MB'],
  [0.25 * MB, '0.3 MB'],
  [0.5 * GB, '512.0 MB'],
  [1023.94 * MB, '1023.9 MB'],
  [1023.96 * MB, '1.0 GB'],
  [1.25 * GB, '1.3 GB'],
  [10_000 * GB, '10,000.0 GB'],
])('%d bytes read %s', (bytes, text) => {
  expect(format.amount(bytes)).toBe(text);
});

test.each([
  [1, 'GB', '0.1 MB'],
  [102 * MB, 'GB', '102.0 MB'],
  [107_374_182, 'GB', '0.1 GB'],
  [-0.8 * GB, 'GB', '0.8 GB'],
  [0.8 * GB, 'MB', '819.2 MB'],
  [2 * GB, 'MB', '2.0 GB'],
])('a difference of %d bytes on a plan in %s reads %s', (bytes, unit, text) => {
  expect(format.difference(bytes, unit)).toBe(text);
});

test('a cycle is named by its first and its last day', () => {
  expect(format.dates({ start: '2026-12-21', end: '2027-01-21' })).toBe('Dec 21 – Jan 20');
});

test('times follow the phone’s 12 or 24 hour setting', () => {
  expect(format.time('14:20')).toBe('14:20');
  expect(createFormat('en', english.t, false).time('14:20')).toMatch(/^2:20\sPM$/);
});

test('a share too small to round to 1% is not called 0%', () => {
  expect([0, 0.002, 0.394].map(format.percent)).toEqual(['0%', '<1%', '39%']);
});
