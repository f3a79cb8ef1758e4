import { View } from 'react-native';

import { roundAmount, roundIn } from '../../src/amounts/units';
import type { Budget } from '../../src/budget/budget';
import { TERMS } from '../../src/budget/targets';
import { useWords } from '../../src/i18n/useWords';
import { RADIUS } from '../../src/theme/metrics';
import { themedStyles } from '../../src/theme/theme';
import { useLargeText } from '../ui/LargeText';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

interface LineProps {
  label: string;
  value: string;
  bytes?: number;
  isTotal?: boolean;
}

function Line({ label, value, bytes = 0, isTotal }: LineProps) {
  const styles = useStyles();
  const { format } = useWords();
  const sideBySide = !useLargeText();
  return (
    <View
      accessible
      testID="why-line"
      style={[styles.line, sideBySide && layout.row, isTotal && styles.total]}
    >
      <Text variant={isTotal ? 'strong' : 'body'} style={sideBySide && layout.fill}>
        {label}
      </Text>
      <View style={styles.figures}>
        <Text variant={isTotal ? 'strong' : 'label'}>{value}</Text>
        {/* A tenth of a GB is too coarse to check a sum by. */}
        {roundAmount(bytes).unit === 'GB' && (
          <Text variant="small" color="secondary">
            {format.rounded(roundIn(bytes, 'MB'))}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The working behind today's target, from the very terms that the engine added up. */
export function WhySum({ budget: { today, plan } }: { budget: Budget }) {
  const styles = useStyles();
  const { t, format } = useWords();
  const { terms, sharedBytes, days, ownBytes, targetBytes } = today;
  const shown = TERMS.filter((term) => terms[term] || (term === 'used' && term in terms));
  const plain = (bytes: number) => ({ bytes, value: format.amount(bytes) });
  const signed = (bytes: number) => ({ bytes, value: format.signed(bytes) });

  return (
    <View style={styles.sum}>
      {shown.map((term) => (
        <Line
          key={term}
          label={t(`why.terms.${term}`)}
          {...(term === 'amount' ? plain : signed)(terms[term] ?? 0)}
        />
      ))}
      {shown.length > 1 && <Line isTotal label={t('why.shared')} {...plain(sharedBytes)} />}
      <Line label={t(`why.${plan.mode}.days`)} value={`÷ ${days}`} />
      {ownBytes > 0 && <Line label={t(`why.${plan.mode}.own`)} {...signed(ownBytes)} />}
      <Line isTotal label={t('today.target')} {...plain(targetBytes)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sum: {
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADIUS.menu,
    backgroundColor: colors.soft,
  },
  line: { paddingVertical: 8 },
  total: { borderTopWidth: 1, borderColor: colors.outline, paddingVertical: 10 },
  figures: { alignItems: 'flex-end' },
}));
