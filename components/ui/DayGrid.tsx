import { Pressable, View } from 'react-native';

import { useServices } from '../../src/runtime/hooks';
import { RADIUS, TOUCH_SIZE } from '../../src/theme/metrics';
import { themedStyles } from '../../src/theme/theme';
import { useLargeText } from './LargeText';
import { layout } from './layout';
import { Text } from './Text';

export const DAYS_PER_ROW = 7;
const columns = (count: number) => `${(count * 99.99) / DAYS_PER_ROW}%` as const;

interface Props<Value> {
  label: string;
  /** Numbered from 1, in order. */
  days: { value: Value; label?: string; dimmed?: boolean }[];
  /** Empty cells before the first day. */
  indent?: number;
  value: Value;
  onChange: (value: Value) => void;
}

export function DayGrid<Value extends string | number>(props: Props<Value>) {
  const styles = useStyles();
  const { device } = useServices();
  const usual = useLargeText() ? 'smallLabel' : 'strong';
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.grid}>
      <View style={{ width: columns(props.indent ?? 0) }} />
      {props.days.map(({ value, label, dimmed }, index) => {
        const checked = value === props.value;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={checked}
            onPress={() => {
              device.tick();
              props.onChange(value);
            }}
            style={({ pressed }) => [
              layout.centered,
              styles.cell,
              pressed && styles.pressed,
              checked && styles.checked,
            ]}
          >
            <Text
              variant={dimmed ? 'small' : usual}
              color={checked ? 'onAccent' : dimmed ? 'secondary' : 'text'}
            >
              {index + 1}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: columns(1),
    minHeight: TOUCH_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.tint },
  checked: { backgroundColor: colors.accent },
}));
