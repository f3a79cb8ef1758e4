import { NoFigures } from '../../components/shell/FiguresGate';
import { Sheet } from '../../components/shell/Sheet';
import { useToast } from '../../components/shell/Toast';
import { DetailState } from '../../components/statistics/DetailState';
import { MenuCard } from '../../components/ui/MenuCard';
import { useWords } from '../../src/i18n/useWords';
import type { ScreenProps } from '../../src/navigation/routes';
import { useBudget, useServices } from '../../src/runtime/hooks';
import { appsCsv, daysCsv } from '../../src/statistics/csv';
import type { CycleStats } from '../../src/statistics/cycleStats';
import { useCycleStats } from '../../src/statistics/useCycleStats';
import { useAppRows } from '../../src/usage/useDetails';

function Files({ stats }: { stats: CycleStats }) {
  const words = useWords();
  const { t } = words;
  const { device } = useServices();
  const toast = useToast();
  const apps = useAppRows(stats.cycle);
  const rows = apps.value ?? [];

  function share(name: string, content: string) {
    device
      .shareCsv(`gigaday-${name}-${stats.cycle.start}.csv`, content)
      .catch(() => toast({ tone: 'over', text: t('errors.export') }));
  }

  return (
    <>
      <MenuCard
        icon="calendar-outline"
        title={t('export.days')}
        subtitle={t('export.daysHint')}
        onPress={() => share('days', daysCsv(stats, words))}
      />
      <DetailState detail={apps} emptyText={t('apps.none')} />
      {rows.length > 0 && (
        <MenuCard
          icon="apps-outline"
          title={t('export.apps')}
          subtitle={t('export.appsHint')}
          onPress={() => share('apps', appsCsv(rows, words))}
        />
      )}
    </>
  );
}

export default function ExportSheet({ route }: ScreenProps<'Export'>) {
  const { t, format } = useWords();
  const stats = useCycleStats(route.params.date);
  const hasFigures = useBudget() !== null;
  return (
    <Sheet
      title={t('export.title')}
      intro={t('export.intro', { dates: format.dates(stats.cycle) })}
    >
      {hasFigures ? <Files stats={stats} /> : <NoFigures />}
    </Sheet>
  );
}
