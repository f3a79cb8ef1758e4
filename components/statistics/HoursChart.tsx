import { useMemo } from 'react';

import type { LocalDate } from '../../src/calendar/dates';
import type { Format } from '../../src/i18n/format';
import { useWords } from '../../src/i18n/useWords';
import { PERIOD_HOURS, usePeriods } from '../../src/usage/useDetails';
import { SectionTitle } from '../ui/SectionTitle';
import { DetailState } from './DetailState';
import { PlainChartCard } from './PlainChartCard';

const timeOf = (format: Format, hour = 0) => format.time(`${String(hour).padStart(2, '0')}:00`);

export function HoursChart({ date }: { date: LocalDate }) {
  const { t, format } = useWords();
  const periods = usePeriods(date);
  const bars = useMemo(
    () =>
      (periods.value ?? []).map((bytes, index) => ({
        bytes,
        name: `${timeOf(format, PERIOD_HOURS[index])} – ${timeOf(format, PERIOD_HOURS[index + 1])}`,
      })),
    [periods.value, format],
  );
  if (periods.status === 'forgotten') return null;

  return (
    <>
      <SectionTitle title={t('day.hours')} />
      <DetailState detail={periods} />
      <PlainChartCard
        bars={bars}
        slots={PERIOD_HOURS.length}
        captions={[0, 12, 0].map((hour) => timeOf(format, hour))}
      />
    </>
  );
}
