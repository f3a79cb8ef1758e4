import { Sheet } from '../../components/shell/Sheet';
import { useToast } from '../../components/shell/Toast';
import { DetailState } from '../../components/statistics/DetailState';
import { MenuCard } from '../../components/ui/MenuCard';
import { useWords } from '../../src/i18n/useWords';
import type { ScreenProps } from '../../src/navigation/routes';
import { useServices } from '../../src/runtime/hooks';
import { appsCsv, daysCsv } from '../../src/statistics/csv';
import { useCycleStats } from '../../src/statistics/useCycleStats';
import { useAppRows } from '../../src/usage/useDetails';

export default function ExportSheet({ route }: ScreenProps<'Export'>) {
  const words = useWords();
  const { t, format } = words;
  const { device } = useServices();
  const toast = useToast();
  const stats = useCycleStats(route.params.date);
  const apps = useAppRows(stats.cycle);
  const rows = apps.value ?? [];

  function share(name: string, content: string) {
    device
      .shareCsv(`gigaday-${name}-${stats.cycle.start}.csv`, content)
      .catch(() => toast({ tone: 'over', text: t('errors.export') }));
  }

  return (
    <Sheet
      title={t('export.title')}
      intro={t('export.intro', { dates: format.dates(stats.cycle) })}
    >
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
    </Sheet>
  );
}
