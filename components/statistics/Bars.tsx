import { memo } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { fractionOf } from '../../src/amounts/units';
import type { Series } from '../../src/statistics/series';
import { useColors } from '../../src/theme/theme';

export const PLOT_HEIGHT = 136;
const LEAST_BAR_HEIGHT = 2;
const WIDEST_BAR = 16;
// Without some room for labels, the library cuts off both ends of its line.
const LINE_ROOM = 8;

// Left alone, it mounts an empty text under every bar.
const noLabel = () => null;

export const heightOf = (bytes: number, topBytes: number) =>
  Math.max(LEAST_BAR_HEIGHT, PLOT_HEIGHT * fractionOf(bytes, topBytes));

export const barWidthIn = (slotWidth: number) => Math.min(WIDEST_BAR, slotWidth * 0.7);

/** The drawing alone. It is costly to render, so choosing a bar happens in a layer above it. */
export const Bars = memo(function Bars({ series, width }: { series: Series; width: number }) {
  const colors = useColors();
  const { bars, slots, targets, topBytes } = series;
  const barWidth = barWidthIn(width / slots);
  const spacing = width / slots - barWidth;
  // A line needs two points, and the first day of a cycle gives one.
  const line = targets.length === 1 ? [...targets, ...targets] : targets;

  return (
    <View style={{ marginLeft: spacing / 2 - LINE_ROOM }}>
      <BarChart
        data={Array.from({ length: slots }, (_, index) => bars[index]).map((bar) => ({
          value: heightOf(bar?.bytes ?? 0, topBytes),
          frontColor: bar ? colors[bar.isOver ? 'overBar' : 'bar'] : colors.border,
          labelComponent: noLabel,
        }))}
        maxValue={PLOT_HEIGHT}
        height={PLOT_HEIGHT}
        width={width - spacing / 2}
        barWidth={barWidth}
        barBorderRadius={Math.min(3, barWidth / 2)}
        spacing={spacing}
        initialSpacing={0}
        endSpacing={LINE_ROOM}
        showLine={line.length > 0}
        lineData={
          line.length > 0 ? line.map((bytes) => ({ value: heightOf(bytes, topBytes) })) : undefined
        }
        lineConfig={{
          color: colors.text,
          thickness: 1.5,
          strokeDashArray: [4, 3],
          hideDataPoints: true,
          initialSpacing: 0,
          endIndex: Math.max(0, line.length - 1),
        }}
        hideAxesAndRules
        yAxisLabelWidth={LINE_ROOM}
        yAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisThickness={0}
        xAxisLabelsHeight={0}
        disablePress
        disableScroll
      />
    </View>
  );
});
