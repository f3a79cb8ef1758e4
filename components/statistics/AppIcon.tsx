import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { AppRow } from '../../src/statistics/appRows';
import { RADIUS } from '../../src/theme/metrics';
import { IconTile, type IconName } from '../ui/Icon';

const SIZE = 40;

const KIND_ICONS: Record<AppRow['kind'], IconName> = {
  app: 'apps-outline',
  tethering: 'radio-outline',
  removed: 'trash-outline',
  system: 'logo-android',
  other: 'people-outline',
  forgotten: 'time-outline',
};

export function AppIcon({ kind, iconUri }: Pick<AppRow, 'kind' | 'iconUri'>) {
  // Android may clear the folder that holds the icons at any time.
  const [brokenUri, setBrokenUri] = useState<string>();
  if (!iconUri || iconUri === brokenUri) return <IconTile name={KIND_ICONS[kind]} size={SIZE} />;
  return (
    <Image
      accessibilityLabel=""
      source={iconUri}
      recyclingKey={iconUri}
      onError={() => setBrokenUri(iconUri)}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({
  icon: { width: SIZE, height: SIZE, borderRadius: RADIUS.tile },
});
