import { useMemo, useState } from 'react';

import { useWords } from '../../src/i18n/useWords';
import { seriesOf, type Bar } from '../../src/statistics/series';
import { Chart } from './Chart';
import { FigureCard } from './FigureCard';

interface Props {
  bars: Bar[];
  slots: number;
  captions: string[];
}

/** A chart with no target, which opens on its tallest bar. */
export function PlainChartCard({ bars, slots, captions }: Props) {
  const { format } = useWords();
  const series = useMemo(() => seriesOf(bars, slots), [bars, slots]);
  const [chosen, setChosen] = useState(-1);
  const mostBytes = Math.max(...bars.map(({ bytes }) => bytes));
  const bar = bars[chosen] ?? bars.find(({ bytes }) => bytes === mostBytes);
  if (!bar) return null;

  return (
    <FigureCard testID="chosen-bar" eyebrow={bar.name} figure={format.amount(bar.bytes)}>
      <Chart
        series={series}
        captions={captions}
        selected={bars.indexOf(bar)}
        onSelect={setChosen}
      />
    </FigureCard>
  );
}
