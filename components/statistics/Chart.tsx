import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useWords } from '../../src/i18n/useWords';
import { useServices } from '../../src/runtime/hooks';
import type { Series } from '../../src/statistics/series';
import { themedStyles } from '../../src/theme/theme';
import { AfterFirstFrame } from '../ui/AfterFirstFrame';
import { FitText } from '../ui/FitText';
import { useLargeText } from '../ui/LargeText';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { BarButtons } from './BarButtons';
import { Bars, barWidthIn, heightOf, PLOT_HEIGHT } from './Bars';

const AXIS_WIDTH = 46;
const RULES = [0, 0.5, 1];

interface Props {
  series: Series;
  /** Under the first, middle and last bar. */
  captions: string[];
  selected: number;
  onSelect: (index: number) => void;
}

/** Bars that fit their card whatever their number. A tap or a drag across them selects one. */
export function Chart({ series, captions, selected, onSelect }: Props) {
  const styles = useStyles();
  const { format } = useWords();
  const { device } = useServices();
  const isLargeText = useLargeText();
  const [width, setWidth] = useState(0);
  const { bars, topBytes } = series;
  const drawnSeries = useDeferredValue(series);
  const slot = width / series.slots;
  const chosen = bars[selected];

  function select(wanted: number) {
    const index = Math.max(0, Math.min(bars.length - 1, wanted));
    if (index !== selected) device.tick();
    onSelect(index);
  }
  const selectAt = ({ x }: { x: number }) => select(Math.floor(x / slot));
  const tap = Gesture.Tap().runOnJS(true).maxDistance(12).onStart(selectAt);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate(selectAt);

  return (
    <View style={styles.chart}>
      <View
        testID="chart"
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {RULES.map((share) => (
          <View key={share} aria-hidden style={[styles.rule, { bottom: share * PLOT_HEIGHT - 1 }]}>
            <View style={styles.ruleLabel}>
              <FitText align="right" variant="small" color="secondary">
                {share ? format.brief(share * topBytes) : format.number(0, 0)}
              </FitText>
            </View>
          </View>
        ))}
        <View aria-hidden style={styles.drawing}>
          {width > 0 && (
            <AfterFirstFrame>
              <Bars series={drawnSeries} width={width} />
            </AfterFirstFrame>
          )}
        </View>
        <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
          <View collapsable={false} style={[StyleSheet.absoluteFill, styles.slots]}>
            {chosen && (
              <View style={[styles.chosenSlot, { left: selected * slot, width: slot }]}>
                <View
                  style={[
                    styles.chosenBar,
                    chosen.isOver && styles.over,
                    { width: barWidthIn(slot), height: heightOf(chosen.bytes, topBytes) },
                  ]}
                />
              </View>
            )}
            <BarButtons series={series} slot={slot} onSelect={onSelect} />
          </View>
        </GestureDetector>
      </View>
      <View aria-hidden style={layout.spread}>
        {captions.map((caption, index) => (
          <Text key={index} variant="small" color="secondary">
            {isLargeText && index === 1 ? '' : caption}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { gap: 6, marginTop: 12, marginLeft: AXIS_WIDTH },
  plot: { height: PLOT_HEIGHT },
  drawing: { height: PLOT_HEIGHT, pointerEvents: 'none' },
  rule: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    justifyContent: 'center',
    backgroundColor: colors.border,
  },
  ruleLabel: { position: 'absolute', left: -AXIS_WIDTH, width: AXIS_WIDTH - 5 },
  slots: { flexDirection: 'row' },
  chosenSlot: {
    position: 'absolute',
    height: PLOT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: 4,
    backgroundColor: colors.highlight,
  },
  chosenBar: { borderRadius: 3, backgroundColor: colors.accent },
  over: { backgroundColor: colors.overMark },
}));
