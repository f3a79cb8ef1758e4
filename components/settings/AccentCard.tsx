import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../src/i18n/useWords';
import { colorsFor, type AccentName } from '../../src/theme/colors';
import { RADIUS } from '../../src/theme/metrics';
import { useScheme } from '../../src/theme/theme';
import { Icon } from '../ui/Icon';
import { useLargeText } from '../ui/LargeText';
import { layout } from '../ui/layout';
import { Radio } from '../ui/Radio';
import { Text } from '../ui/Text';

interface Props {
  name: AccentName;
  checked: boolean;
  onChoose: (name: AccentName) => void;
}

/** A small hero card in an accent's own colours. */
export function AccentCard({ name, checked, onChoose }: Props) {
  const { t } = useWords();
  const colors = colorsFor(name, useScheme());
  const frame = {
    backgroundColor: colors.surface,
    borderColor: checked ? colors.accent : colors.border,
  };

  return (
    <Radio
      checked={checked}
      onChoose={() => onChoose(name)}
      style={[styles.card, useLargeText() ? layout.wholeLine : layout.halfLine, frame]}
    >
      <LinearGradient
        colors={[colors.heroFrom, colors.heroTo]}
        start={[0, 0]}
        end={[1, 1]}
        style={[layout.row, styles.hero]}
      >
        <View
          style={[styles.ring, { borderColor: colors.ring, borderLeftColor: colors.heroLine }]}
        />
        <View style={[layout.fill, layout.tightStack]}>
          <View style={[styles.line, { backgroundColor: colors.onHero }]} />
          <View style={[styles.line, styles.short, { backgroundColor: colors.ring }]} />
        </View>
      </LinearGradient>
      <View style={[layout.tightRow, styles.name]}>
        <Text variant="label" style={[layout.fill, { color: colors.accent }]}>
          {t(`appearance.accents.${name}`)}
        </Text>
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          color={checked ? 'accent' : 'secondary'}
        />
      </View>
    </Radio>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6, borderWidth: 2, borderRadius: RADIUS.card },
  hero: { padding: 12, borderRadius: RADIUS.control },
  ring: {
    width: 42,
    height: 42,
    borderWidth: 5,
    borderRadius: 21,
    transform: [{ rotate: '45deg' }],
  },
  line: { height: 6, borderRadius: RADIUS.round },
  short: { width: '60%' },
  name: { paddingHorizontal: 6, paddingTop: 9, paddingBottom: 4 },
});
