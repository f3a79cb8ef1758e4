import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../src/theme/colors';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { useLargeText } from '../ui/LargeText';
import { layout } from '../ui/layout';
import { Caption, Eyebrow, Text } from '../ui/Text';

interface TileProps {
  icon: IconName;
  label: string;
  figure: string;
  detail: string;
  detailColor?: ColorName;
  testID?: string;
}

export function Tile({
  icon,
  label,
  figure,
  detail,
  detailColor = 'secondary',
  testID,
}: TileProps) {
  const isLargeText = useLargeText();
  return (
    <Card
      accessible
      testID={testID}
      style={[styles.tile, isLargeText ? layout.wholeLine : layout.halfLine]}
    >
      <View style={layout.tightRow}>
        <Icon name={icon} size={16} />
        <Eyebrow style={styles.label}>{label}</Eyebrow>
      </View>
      <View>
        <Text variant="figure">{figure}</Text>
        <Caption color={detailColor}>{detail}</Caption>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'space-between', gap: 6, padding: 14 },
  label: { letterSpacing: 0.5 },
});
