import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACE } from '../../src/theme/metrics';

/** The few arrangements that nearly every component needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  stack: { gap: SPACE.between },
  tightStack: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 7, maxWidth: '100%' },
  /** Two ends of a line, which go onto two lines when they do not fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 16 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  halfLine: { flexGrow: 1, flexBasis: '40%' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  readable: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  contained: { maxWidth: '100%' },
  wholeLine: { width: '100%' },
  bold: { fontWeight: '700' },
});
