import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../src/i18n/useWords';
import { TOUCH_SIZE } from '../../src/theme/metrics';
import type { ButtonProps } from '../ui/Button';
import { IconTile, type IconName } from '../ui/Icon';
import { useLargeText } from '../ui/LargeText';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

function Action({ icon, label, ...press }: ButtonProps & { icon: IconName }) {
  const isLargeText = useLargeText();
  return (
    <Tappable {...press} style={isLargeText ? layout.row : styles.action}>
      <IconTile name={icon} size={TOUCH_SIZE} background="accent" color="onAccent" round />
      <Text variant="action" centered={!isLargeText}>
        {label}
      </Text>
    </Tappable>
  );
}

export function QuickActions() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  return (
    <View style={useLargeText() ? layout.tightStack : styles.row}>
      <Action icon="calculator-outline" label={t('why.title')} onPress={() => navigate('Why')} />
      <Action
        testID="action-top-up"
        icon="add-outline"
        label={t('entries.topUps.add')}
        onPress={() => navigate('Entry', { list: 'topUps' })}
      />
      <Action
        testID="action-match-carrier"
        icon="swap-vertical-outline"
        label={t('match.title')}
        onPress={() => navigate('MatchCarrier')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2, paddingVertical: 3 },
  action: { flex: 1, alignItems: 'center', gap: 6 },
});
