import { remembered } from '../remembered';

export const SCHEMES = ['light', 'dark'] as const;
export type Scheme = (typeof SCHEMES)[number];

export const ACCENT_NAMES = [
  'lagoon',
  'harbor',
  'iris',
  'orchid',
  'berry',
  'honey',
  'moss',
  'slate',
] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

interface Accent extends Record<Scheme, { accent: string; tint: string }> {
  /** The hero card and the tab bar are deep in both schemes. */
  deep: { heroFrom: string; heroTo: string; ring: string; tabBar: string };
}

const ACCENTS: Record<AccentName, Accent> = {
  lagoon: {
    light: { accent: '#0B625E', tint: '#DCF0ED' },
    dark: { accent: '#8FDDD2', tint: '#1C3A38' },
    deep: { heroFrom: '#082E30', heroTo: '#0F5552', ring: '#7FE0D2', tabBar: '#0B3A3B' },
  },
  harbor: {
    light: { accent: '#17569B', tint: '#E0ECFA' },
    dark: { accent: '#9CC8FA', tint: '#1B324B' },
    deep: { heroFrom: '#0A2340', heroTo: '#164A82', ring: '#8CC6FF', tabBar: '#0E2F55' },
  },
  iris: {
    light: { accent: '#5044A8', tint: '#EAE8FB' },
    dark: { accent: '#C0B8FB', tint: '#2E2A52' },
    deep: { heroFrom: '#1D1846', heroTo: '#41378C', ring: '#BDB3FF', tabBar: '#29225E' },
  },
  orchid: {
    light: { accent: '#7F3590', tint: '#F5E6F8' },
    dark: { accent: '#E5B0F0', tint: '#402847' },
    deep: { heroFrom: '#31133A', heroTo: '#652B74', ring: '#E9B0F7', tabBar: '#421B4D' },
  },
  berry: {
    light: { accent: '#9C2860', tint: '#FBE5EF' },
    dark: { accent: '#F8AED0', tint: '#482434' },
    deep: { heroFrom: '#390F24', heroTo: '#732049', ring: '#FFD0E6', tabBar: '#4D1531' },
  },
  honey: {
    light: { accent: '#7A5400', tint: '#F9EDCF' },
    dark: { accent: '#F1CD78', tint: '#3D3217' },
    deep: { heroFrom: '#2E2105', heroTo: '#5C430C', ring: '#FAD470', tabBar: '#3E2D07' },
  },
  moss: {
    light: { accent: '#42631C', tint: '#E7F1D8' },
    dark: { accent: '#BCDB92', tint: '#2B391C' },
    deep: { heroFrom: '#19290C', heroTo: '#35511A', ring: '#BEE584', tabBar: '#233711' },
  },
  slate: {
    light: { accent: '#39485A', tint: '#E6EBF1' },
    dark: { accent: '#C3CFDE', tint: '#2A333E' },
    deep: { heroFrom: '#161C25', heroTo: '#374455', ring: '#D0DEEF', tabBar: '#252E3A' },
  },
};

const NEUTRALS = {
  light: {
    canvas: '#F8FAFA',
    surface: '#FFFFFF',
    soft: '#F1F4F4',
    border: '#E2E7E7',
    /** The edge of a field or a switch, which has to stand out where a card's does not. */
    outline: '#828D8F',
    text: '#191D1E',
    secondary: '#5C6668',
    onAccent: '#FFFFFF',
    good: '#24653A',
    goodTint: '#E2F3E6',
    // One step deeper than `overMark`, so that it can be read on its tint.
    over: '#B23F26',
    overMark: '#C2492F',
    overTint: '#FCEBE6',
    warning: '#85540E',
    warningTint: '#FBF0DC',
  },
  dark: {
    canvas: '#0F1213',
    surface: '#181D1E',
    soft: '#212829',
    border: '#2E3738',
    outline: '#748082',
    text: '#F2F7F7',
    secondary: '#A9B6B7',
    onAccent: '#0F1213',
    good: '#8CD6A3',
    goodTint: '#1A2F21',
    over: '#FF9C85',
    overMark: '#FF9C85',
    overTint: '#3B221C',
    warning: '#F0C57E',
    warningTint: '#362B16',
  },
};

const CONSTANTS = {
  onHero: '#FFFFFF',
  onHeroSoft: '#DDE8E8',
  heroLine: '#FFFFFF24',
  heroChip: '#FFFFFF1F',
  ringOver: '#FF6B6B',
  ringStale: '#A9B6B7',
  highlight: '#80808026',
  scrim: '#080C0D8F',
  shadow: '#00000033',
};

/** Enough for a chosen bar to stand out, while the others keep a contrast of 3. */
const RESTING_BAR_ALPHA = 'BB';

function mix(name: AccentName, scheme: Scheme) {
  const { deep, light } = ACCENTS[name];
  return {
    ...CONSTANTS,
    ...NEUTRALS[scheme],
    ...ACCENTS[name][scheme],
    ...deep,
    bar: ACCENTS[name][scheme].accent + RESTING_BAR_ALPHA,
    overBar: NEUTRALS[scheme].overMark + RESTING_BAR_ALPHA,
    tabSelection: light.tint,
    onTabSelection: light.accent,
  };
}

export type Colors = ReturnType<typeof mix>;
export type ColorName = keyof Colors;

const mixed = remembered((name: AccentName) => remembered((scheme: Scheme) => mix(name, scheme)));

/** Always the same object for the same choice, so styles can be cached by it. */
export function colorsFor(name: AccentName, scheme: Scheme): Colors {
  return mixed(name)(scheme);
}
