import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_SIZE } from '../../src/theme/metrics';
import { layout } from './layout';
import { Text } from './Text';

/** Its children sit at the far end. */
export function SectionTitle({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={[layout.spread, styles.line]}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      <View style={layout.tightRow}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_SIZE, alignContent: 'center', marginBottom: -10 },
});
