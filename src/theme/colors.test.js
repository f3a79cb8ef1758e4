import { ACCENT_NAMES, colorsFor, SCHEMES } from './colors';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** Paints colours over one another, the last one lowest. */
const flatten = (layers) =>
  layers.map(channels).reduceRight((under, over) => {
    const alpha = over[3] ?? 1;
    return under.map((value, index) => over[index] * alpha + value * (1 - alpha));
  });

function luminance(rgb) {
  const [r, g, b] = rgb.map((v) => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(layers) {
  const both = [layers, layers.slice(1)].map((stack) => luminance(flatten(stack)) + 0.05);
  return Math.max(...both) / Math.min(...both);
}

const PLAIN = ['canvas', 'surface', 'soft'];
const TINTED = [...PLAIN, 'tint', 'warningTint'];
const HERO = ['heroFrom', 'heroTo'];

const TEXT = {
  text: TINTED,
  secondary: [...TINTED, 'border'],
  accent: TINTED,
  onAccent: ['accent'],
  good: [...PLAIN, 'goodTint'],
  over: [...PLAIN, 'overTint'],
  warning: [...PLAIN, 'warningTint'],
  onHero: [...HERO, 'heroChip heroTo'],
  onHeroSoft: [...HERO, 'tabBar'],
  onTabSelection: ['tabSelection'],
};

const CONTROLS = {
  outline: PLAIN,
  accent: ['border'],
  overMark: ['surface', 'border'],
  bar: ['surface'],
  overBar: ['surface'],
  ring: [...HERO, 'heroLine heroTo'],
  ringOver: HERO,
  ringStale: HERO,
  tabSelection: ['tabBar'],
};

function pairsBelow(least, pairs, colors) {
  return Object.entries(pairs)
    .flatMap(([front, backs]) => backs.map((back) => `${front} ${back}`))
    .filter((names) => !(contrast(names.split(' ').map((name) => colors[name])) >= least));
}

test('contrast is measured as WCAG does', () => {
  expect(contrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
  expect(contrast(['#767676', '#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each(SCHEMES)('in the %s scheme', (scheme) => {
  test.each(ACCENT_NAMES)('%s holds text to 4.5 and controls to 3', (accent) => {
    expect(pairsBelow(4.5, TEXT, colorsFor(accent, scheme))).toEqual([]);
    expect(pairsBelow(3, CONTROLS, colorsFor(accent, scheme))).toEqual([]);
  });
});
