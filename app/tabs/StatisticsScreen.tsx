import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { FiguresGate } from '../../components/shell/FiguresGate';
import { CyclePicker, type ShownCycle } from '../../components/statistics/CyclePicker';
import { CycleReport } from '../../components/statistics/CycleReport';
import { MenuCard } from '../../components/ui/MenuCard';
import { cycleBefore, cycleOn } from '../../src/calendar/cycle';
import { useWords } from '../../src/i18n/useWords';
import { usePlan, useToday } from '../../src/runtime/hooks';

export default function StatisticsScreen() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const plan = usePlan();
  const cycle = cycleOn(plan, useToday());
  const [shown, setShown] = useState<ShownCycle>('this');

  return (
    <FiguresGate title={t('tabs.Statistics')}>
      <CycleReport
        title={t('tabs.Statistics')}
        date={(shown === 'this' ? cycle : cycleBefore(plan, cycle)).start}
        picker={<CyclePicker value={shown} onChange={setShown} />}
        below={
          <MenuCard
            icon="albums-outline"
            title={t('stats.earlier')}
            subtitle={t('stats.earlierHint')}
            onPress={() => navigate('EarlierCycles')}
          />
        }
      />
    </FiguresGate>
  );
}
