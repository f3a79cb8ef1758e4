import { FiguresGate } from '../../components/shell/FiguresGate';
import { Screen } from '../../components/shell/Screen';
import { AppReport } from '../../components/statistics/AppReport';
import { DetailState } from '../../components/statistics/DetailState';
import { Freshness } from '../../components/today/Freshness';
import { useWords } from '../../src/i18n/useWords';
import type { ScreenProps } from '../../src/navigation/routes';
import { useCycleStats } from '../../src/statistics/useCycleStats';
import { useAppRows } from '../../src/usage/useDetails';

export default function AppScreen({ route }: ScreenProps<'App'>) {
  const { t, format } = useWords();
  const { uid, label, date } = route.params;
  const { cycle } = useCycleStats(date);
  const apps = useAppRows(cycle);
  const row = apps.value?.find((candidate) => candidate.uid === uid);

  return (
    <FiguresGate title={label}>
      <Screen title={label} subtitle={<Freshness of={format.dates(cycle)} />}>
        {row ? (
          <AppReport row={row} cycle={cycle} />
        ) : (
          <DetailState detail={{ ...apps, value: [] }} emptyText={t('apps.none')} />
        )}
      </Screen>
    </FiguresGate>
  );
}
