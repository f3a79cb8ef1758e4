import { View } from 'react-native';

import { useWords } from '../../src/i18n/useWords';
import type { Series } from '../../src/statistics/series';
import { themedStyles } from '../../src/theme/theme';

const ACTIVATE = [{ name: 'activate' }];

interface Props {
  series: Series;
  /** The width of one bar's place. */
  slot: number;
  onSelect: (index: number) => void;
}

/** A named button over each bar, for screen readers and keyboards. */
export function BarButtons({ series: { bars, topBytes }, slot, onSelect }: Props) {
  const styles = useStyles();
  const { format } = useWords();
  return bars.map(({ bytes, name, remark }, index) => (
    <View
      key={index}
      accessible
      tabIndex={0}
      role="button"
      aria-label={[name, format.amount(bytes), remark].filter(Boolean).join(', ')}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={() => onSelect(index)}
      onFocus={() => onSelect(index)}
      style={{ width: slot }}
    >
      {bytes > topBytes && <View style={styles.cut} />}
    </View>
  ));
}

const useStyles = themedStyles((colors) => ({
  // The break in a bar that goes on above the scale.
  cut: { top: 9, height: 3, backgroundColor: colors.surface, transform: [{ rotate: '-25deg' }] },
}));
