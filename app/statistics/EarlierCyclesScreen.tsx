import { useMemo } from 'react';

import { ListScreen } from '../../components/shell/ListScreen';
import { EarlierCycleRow } from '../../components/statistics/EarlierCycleRow';
import { StateCard } from '../../components/ui/StateCard';
import { useWords } from '../../src/i18n/useWords';
import { useDays, usePlan, useToday } from '../../src/runtime/hooks';
import { endedCycles } from '../../src/statistics/cycleStats';

export default function EarlierCyclesScreen() {
  const { t } = useWords();
  const plan = usePlan();
  const today = useToday();
  const days = useDays();
  const cycles = useMemo(() => endedCycles(plan, days, today), [plan, days, today]);

  return (
    <ListScreen
      title={t('stats.earlier')}
      subtitle={t('stats.earlierHint')}
      items={cycles}
      keyOf={(cycle) => cycle.start}
      renderRow={(cycle) => <EarlierCycleRow date={cycle.start} />}
    >
      {cycles.length === 0 && (
        <StateCard
          icon="albums-outline"
          title={t('stats.noEarlier')}
          body={t('stats.noEarlierBody')}
        />
      )}
    </ListScreen>
  );
}
