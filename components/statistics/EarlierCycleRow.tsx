import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { fractionOf } from '../../src/amounts/units';
import type { LocalDate } from '../../src/calendar/dates';
import { useWords } from '../../src/i18n/useWords';
import { useCycleStats } from '../../src/statistics/useCycleStats';
import { layout } from '../ui/layout';
import { ShareBar } from '../ui/ProgressBar';
import { Tappable } from '../ui/Tappable';
import { Caption, Text } from '../ui/Text';

export function EarlierCycleRow({ date }: { date: LocalDate }) {
  const { t, format } = useWords();
  const { navigate } = useNavigation();
  const { cycle, usedBytes, allowanceBytes, partlyRecorded } = useCycleStats(date);
  const isOver = usedBytes > allowanceBytes;

  return (
    <Tappable testID="cycle-row" onPress={() => navigate('Cycle', { date })} style={styles.row}>
      <View style={layout.spread}>
        <Text variant="label">{format.dates(cycle, 'withYear')}</Text>
        <Text variant="strong">{format.amount(usedBytes)}</Text>
      </View>
      <ShareBar fraction={fractionOf(usedBytes, allowanceBytes)} />
      <View style={layout.spread}>
        {partlyRecorded ? (
          <Caption color="warning">{t('stats.partlyRecorded')}</Caption>
        ) : (
          <Caption color={isOver ? 'over' : 'good'}>
            {t(isOver ? 'stats.overPlan' : 'stats.withinPlan')}
          </Caption>
        )}
        <Caption>{t('stats.of', { amount: format.amount(allowanceBytes) })}</Caption>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { gap: 7, paddingHorizontal: 18, paddingVertical: 14 } });
