import { ScrollView, StyleSheet, View } from 'react-native';

import { Controls } from './Controls';
import { HomeScreen } from './HomeScreen';

export function SidePanel() {
  return (
    <ScrollView
      role="complementary"
      aria-label="Simulated phone"
      style={styles.panel}
      contentContainerStyle={styles.columns}
    >
      <View style={styles.column}>
        <HomeScreen />
      </View>
      <View style={styles.column}>
        <Controls />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexBasis: 340, maxWidth: 780, maxHeight: '100%' },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 20 },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
});
