import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { layout } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { colorsFor } from '../../src/theme/colors';
import { ColorsContext, useScheme } from '../../src/theme/theme';
import { usePhoneTime } from './usePhoneTime';

export function SystemBars() {
  const colors = colorsFor('lagoon', useScheme());
  const time = usePhoneTime().wallTime.slice(11);
  return (
    <ColorsContext value={colors}>
      <View aria-hidden style={[layout.tightRow, styles.status]}>
        <Text variant="action" style={layout.fill}>
          {time}
        </Text>
        <Icon name="cellular" size={14} color="text" />
        <Icon name="battery-full" size={18} color="text" />
      </View>
      <View style={[styles.home, { backgroundColor: colors.outline }]} />
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  status: { position: 'absolute', top: 8, left: 26, right: 26 },
  home: {
    position: 'absolute',
    bottom: 7,
    alignSelf: 'center',
    width: 108,
    height: 4,
    borderRadius: 2,
  },
});
