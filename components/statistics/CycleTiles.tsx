import { View } from 'react-native';
import { useWords } from '../../src/i18n/useWords';
import type { CycleStats } from '../../src/statistics/cycleStats';
import { layout } from '../ui/layout';
import { Tile } from './Tile';

interface Props {
  stats: CycleStats;
  /** Only the current cycle has one. */
  estimateBytes?: number;
}

export function CycleTiles({ stats, estimateBytes }: Props) {
  const { t, format } = useWords();
  const { busiest, allowanceBytes } = stats;
  const isOver = (estimateBytes ?? 0) > allowanceBytes;

  return (
    <View style={layout.grid}>
      <Tile
        testID="stat-total"
        icon="layers-outline"
        label={t('stats.total')}
        figure={format.amount(stats.usedBytes)}
        detail={t('stats.of', { amount: format.amount(allowanceBytes) })}
      />
      <Tile
        testID="stat-average"
        icon="pulse-outline"
        label={t('stats.average')}
        figure={format.amount(stats.averageBytes)}
        detail={t('stats.across', { count: stats.cycle.elapsedDays })}
      />
      <Tile
        testID="stat-busiest"
        icon="flame-outline"
        label={t('stats.busiest')}
        figure={format.amount(busiest?.bytes ?? 0)}
        detail={busiest ? format.date(busiest.date, 'withWeekday') : t('stats.noneYet')}
      />
      {estimateBytes !== undefined && (
        <Tile
          testID="stat-estimate"
          icon="flag-outline"
          label={t('stats.estimate')}
          figure={format.amount(estimateBytes)}
          detail={t(isOver ? 'stats.overPlan' : 'stats.withinPlan')}
          detailColor={isOver ? 'over' : 'good'}
        />
      )}
    </View>
  );
}
