import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../src/i18n/useWords';
import { RADIUS } from '../../src/theme/metrics';
import { useColors } from '../../src/theme/theme';
import { BareIconButton } from './Button';
import { IconTile, type IconName } from './Icon';
import { useLargeText } from './LargeText';
import { layout } from './layout';
import { TINTS, type Tone } from './Notice';
import { Caption, Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  tone?: Tone;
  onDismiss?: () => void;
}

/** Its children are its actions. */
export function InsightCard(props: PropsWithChildren<Props>) {
  const { icon, title, body, tone = 'accent', onDismiss, children } = props;
  const { t } = useWords();
  const colors = useColors();
  const isLargeText = useLargeText();

  return (
    <View style={[styles.card, { backgroundColor: colors[TINTS[tone]] }]}>
      {!isLargeText && <IconTile name={icon} size={40} background="surface" color={tone} />}
      <View style={styles.words}>
        <Text variant="strong" style={onDismiss && styles.besideDismiss}>
          {title}
        </Text>
        <Caption>{body}</Caption>
        {children && <View style={[layout.wrap, styles.actions]}>{children}</View>}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <BareIconButton icon="close" label={t('common.dismiss', { title })} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, padding: 16, borderRadius: RADIUS.card },
  words: { flex: 1, gap: 2 },
  besideDismiss: { marginRight: 32 },
  actions: { marginBottom: -12 },
  dismiss: { position: 'absolute', top: 2, right: 2 },
});
