import type { TextStyle } from 'react-native';

export const SPACE = { screen: 20, card: 18, between: 13 };

export const RADIUS = {
  hero: 24,
  card: 22,
  menu: 16,
  control: 15,
  tile: 13,
  sheet: 28,
  round: 999,
};

export const TOUCH_SIZE = 48;

/** On a tablet the content keeps a width that is comfortable to read. */
export const MAX_CONTENT_WIDTH = 560;

export const TYPE = {
  ring: { fontSize: 40, lineHeight: 48, fontWeight: '700', letterSpacing: -1 },
  title: { fontSize: 26, lineHeight: 33, fontWeight: '700', letterSpacing: -0.6 },
  figure: { fontSize: 20, lineHeight: 27, fontWeight: '700', letterSpacing: -0.3 },
  section: { fontSize: 18, lineHeight: 25, fontWeight: '700', letterSpacing: -0.2 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  body: { fontSize: 14, lineHeight: 21 },
  action: { fontSize: 13, lineHeight: 19, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 19 },
  small: { fontSize: 11, lineHeight: 16 },
  smallLabel: { fontSize: 11, lineHeight: 16, fontWeight: '500' },
  capitals: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
