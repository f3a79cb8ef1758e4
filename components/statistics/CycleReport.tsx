import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { LocalDate } from '../../src/calendar/dates';
import { useWords } from '../../src/i18n/useWords';
import { useAppState, useBudget } from '../../src/runtime/hooks';
import type { CycleStats } from '../../src/statistics/cycleStats';
import { useCycleStats } from '../../src/statistics/useCycleStats';
import { RunsOutCard } from '../today/Outlook';
import { IconButton } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { LoadingCard, StateCard } from '../ui/StateCard';
import { AppsScreen } from './AppsScreen';
import { CycleChart } from './CycleChart';
import { CycleTiles } from './CycleTiles';

function Figures({ stats }: { stats: CycleStats }) {
  const { t, format } = useWords();
  const budget = useBudget();
  const current = stats.isCurrent ? budget : null;
  return (
    <>
      {stats.partlyRecorded && <Notice tone="warning" text={t('stats.partlyRecordedBody')} />}
      <CycleChart stats={stats} />
      <CycleTiles stats={stats} estimateBytes={current?.estimateBytes} />
      {stats.carrierGapBytes !== 0 && (
        <Notice
          tone="accent"
          icon="swap-vertical-outline"
          text={t('stats.carrierGap', { amount: format.signed(stats.carrierGapBytes) })}
        />
      )}
      <FreeNotice bytes={stats.freeBytes} />
      {current && <RunsOutCard budget={current} />}
    </>
  );
}

export function FreeNotice({ bytes }: { bytes: number }) {
  const { t, format } = useWords();
  if (bytes === 0) return null;
  return (
    <Notice
      tone="accent"
      icon="gift-outline"
      text={t('stats.free', { amount: format.amount(bytes) })}
    />
  );
}

function NoData() {
  const { t } = useWords();
  if (useAppState((state) => state.reading)) return <LoadingCard text={t('freshness.reading')} />;
  return (
    <StateCard
      icon="calendar-clear-outline"
      title={t('stats.noData')}
      body={t('stats.noDataBody')}
    />
  );
}

interface Props {
  title: string;
  /** Any day of the cycle. */
  date: LocalDate;
  picker?: ReactNode;
  below?: ReactNode;
}

export function CycleReport({ title, date, picker, below }: Props) {
  const { t, format } = useWords();
  const { navigate } = useNavigation();
  const stats = useCycleStats(date);
  const isEmpty = !stats.isCurrent && !stats.hasData;

  return (
    <AppsScreen
      title={title}
      subtitle={format.dates(stats.cycle)}
      range={stats.cycle}
      withoutApps={isEmpty}
      action={
        !isEmpty && (
          <IconButton
            icon="share-outline"
            label={t('export.title')}
            onPress={() => navigate('Export', { date })}
          />
        )
      }
    >
      {picker}
      {isEmpty ? <NoData /> : <Figures stats={stats} />}
      {below}
    </AppsScreen>
  );
}
