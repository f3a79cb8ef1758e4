import { FiguresGate } from '../../components/shell/FiguresGate';
import { AppsScreen } from '../../components/statistics/AppsScreen';
import { FreeNotice } from '../../components/statistics/CycleReport';
import { DayVerdict } from '../../components/statistics/DayVerdict';
import { FigureCard } from '../../components/statistics/FigureCard';
import { HoursChart } from '../../components/statistics/HoursChart';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { fractionOf } from '../../src/amounts/units';
import { dayIn, leftOn } from '../../src/budget/ledger';
import { singleDay } from '../../src/calendar/dates';
import { useWords } from '../../src/i18n/useWords';
import type { ScreenProps } from '../../src/navigation/routes';
import { useCycleStats } from '../../src/statistics/useCycleStats';

export default function DayScreen({ route }: ScreenProps<'Day'>) {
  const { t, format } = useWords();
  const { date } = route.params;
  const stats = useCycleStats(date);
  const day = dayIn(stats, date);
  const title = format.date(date, 'withWeekday');
  const barBytes = Math.max(day.bytes, day.targetBytes);
  const place = { day: stats.ledgerDays.indexOf(day) + 1, days: stats.cycle.lengthDays };

  return (
    <FiguresGate title={title}>
      <AppsScreen title={title} subtitle={t('day.place', place)} range={singleDay(date)}>
        <FigureCard
          testID="day-total"
          eyebrow={t('stats.total')}
          figure={format.amount(day.bytes)}
          detail={<DayVerdict day={day} />}
        >
          <ProgressBar
            label={t('widget.usedOfTarget', {
              used: format.amount(day.bytes),
              target: format.amount(day.targetBytes),
            })}
            fraction={fractionOf(day.bytes, barBytes)}
            tickFraction={fractionOf(day.targetBytes, barBytes)}
            isOver={leftOn(day) < 0}
          />
        </FigureCard>
        <FreeNotice bytes={day.freeBytes} />
        <HoursChart date={date} />
      </AppsScreen>
    </FiguresGate>
  );
}
