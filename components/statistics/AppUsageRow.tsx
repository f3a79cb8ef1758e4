import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../src/calendar/dates';
import { useWords } from '../../src/i18n/useWords';
import type { AppRow } from '../../src/statistics/appRows';
import { useLargeText } from '../ui/LargeText';
import { layout } from '../ui/layout';
import { ShareBar } from '../ui/ProgressBar';
import { Tappable } from '../ui/Tappable';
import { Caption, Text } from '../ui/Text';
import { AppIcon } from './AppIcon';

interface Props {
  row: AppRow;
  /** A day of the cycle that the app's page should open on. */
  date: LocalDate;
  testID: string;
}

export const AppUsageRow = memo(function AppUsageRow({ row, date, testID }: Props) {
  const { t, format } = useWords();
  const { navigate } = useNavigation();
  const isLargeText = useLargeText();
  const { uid, label } = row;
  const hasPage = row.countedUids.length > 0;
  const Frame = hasPage ? Tappable : View;

  return (
    <Frame
      accessible
      testID={testID}
      onPress={hasPage ? () => navigate('App', { uid, label, date }) : undefined}
      style={[isLargeText ? layout.tightStack : layout.row, styles.row]}
    >
      <AppIcon kind={row.kind} iconUri={row.iconUri} />
      <View style={[styles.name, !isLargeText && layout.fill]}>
        <Text style={styles.label}>{label}</Text>
        <ShareBar fraction={row.fraction} />
      </View>
      <View style={isLargeText ? layout.spread : styles.figures}>
        <Text style={layout.bold}>{format.amount(row.bytes)}</Text>
        <Caption color={row.free ? 'good' : 'secondary'}>
          {row.free ? t('apps.free') : format.percent(row.fraction)}
        </Caption>
      </View>
    </Frame>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 15, paddingVertical: 12 },
  name: { gap: 6 },
  label: { fontWeight: '500' },
  figures: { minWidth: 68, alignItems: 'flex-end' },
});
