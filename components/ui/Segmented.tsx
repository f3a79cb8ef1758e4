import { View } from 'react-native';

import { TOUCH_SIZE } from '../../src/theme/metrics';
import { themedStyles } from '../../src/theme/theme';
import { useLargeText } from './LargeText';
import { layout } from './layout';
import { Radio } from './Radio';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string | number>(props: Props<Value>) {
  const styles = useStyles();
  const sideBySide = !useLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.track, sideBySide && styles.row]}
    >
      {props.options.map(({ value, label, testID }) => {
        const checked = value === props.value;
        return (
          <Radio
            key={value}
            testID={testID}
            checked={checked}
            onChoose={() => props.onChange(value)}
            style={[styles.option, sideBySide && layout.fill, checked && styles.checked]}
          >
            <Text variant="label" color={checked ? 'onAccent' : 'secondary'} centered>
              {label}
            </Text>
          </Radio>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    padding: 3,
    borderRadius: TOUCH_SIZE / 2 + 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.soft,
  },
  row: { flexDirection: 'row' },
  option: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: colors.soft,
  },
  checked: { backgroundColor: colors.accent },
}));
