import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { leftOn } from '../../src/budget/ledger';
import type { Cycle } from '../../src/calendar/cycle';
import { addDays } from '../../src/calendar/dates';
import type { Format } from '../../src/i18n/format';
import { useWords } from '../../src/i18n/useWords';
import { usePlan } from '../../src/runtime/hooks';
import type { CycleStats } from '../../src/statistics/cycleStats';
import { seriesOf } from '../../src/statistics/series';
import { themedStyles } from '../../src/theme/theme';
import { TextButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Chart } from './Chart';
import { DayVerdict, verdictOf } from './DayVerdict';
import { FigureCard } from './FigureCard';

export function cycleCaptions({ start, lengthDays }: Cycle, format: Format): string[] {
  const offsets = new Set([0, Math.floor((lengthDays - 1) / 2), lengthDays - 1]);
  return [...offsets].map((offset) => format.date(addDays(start, offset)));
}

function Legend() {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <View style={layout.wrap}>
      {(['within', 'over', 'target'] as const).map((key) => (
        <View key={key} style={layout.tightRow}>
          <View style={styles[key]} />
          <Text variant="small" color="secondary">
            {t(`stats.legend.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function CycleChart({ stats }: { stats: CycleStats }) {
  const words = useWords();
  const { t, format } = words;
  const { navigate } = useNavigation();
  const plan = usePlan();
  const { elapsed, cycle } = stats;

  // A date from another cycle matches no day, so switching cycles starts afresh.
  const [chosenDate, setChosenDate] = useState<string>();
  const day = elapsed.find(({ date }) => date === chosenDate) ?? elapsed.at(-1);

  const series = useMemo(() => {
    const bars = elapsed.map((each) => ({
      bytes: each.bytes,
      targetBytes: each.targetBytes,
      isOver: leftOn(each) < 0,
      name: words.format.date(each.date, 'withWeekday'),
      remark: verdictOf(each, plan, words),
    }));
    return seriesOf(bars, cycle.lengthDays);
  }, [elapsed, cycle, plan, words]);

  if (!day) return null;
  return (
    <FigureCard
      testID="chosen-day"
      eyebrow={format.date(day.date, 'withWeekday')}
      figure={format.amount(day.bytes)}
      detail={<DayVerdict day={day} />}
      action={
        <TextButton
          label={t('stats.seeDay')}
          icon="chevron-forward"
          onPress={() => navigate('Day', { date: day.date })}
        />
      }
    >
      <Chart
        series={series}
        captions={cycleCaptions(cycle, format)}
        selected={elapsed.indexOf(day)}
        onSelect={(index) => setChosenDate(elapsed[index]?.date)}
      />
      <Legend />
    </FigureCard>
  );
}

const useStyles = themedStyles((colors) => {
  const dot = { width: 8, height: 8, borderRadius: 4 };
  return {
    within: { ...dot, backgroundColor: colors.accent },
    over: { ...dot, backgroundColor: colors.overMark },
    target: {
      width: 11,
      height: 2,
      borderLeftWidth: 4,
      borderRightWidth: 4,
      borderColor: colors.text,
    },
  };
});
