import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, TYPE } from '../../src/theme/metrics';
import { themedStyles, useColors } from '../../src/theme/theme';
import { Icon } from './Icon';
import { useLargeText } from './LargeText';
import { layout } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Caption, Text } from './Text';

interface FieldProps {
  label: string;
  error?: string;
  testID?: string;
}

/** A control with its label above it and its error below. */
export function Field({ label, error, testID, children }: PropsWithChildren<FieldProps>) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="action" color="secondary">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <View aria-live="polite">
          <Caption role="alert" color="over" testID={testID && `${testID}-error`}>
            {error}
          </Caption>
        </View>
      )}
    </View>
  );
}

export function Input({ invalid, style, ...props }: TextInputProps & { invalid?: boolean }) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      autoCorrect={false}
      autoComplete="off"
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      {...props}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[
        styles.box,
        styles.input,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
}

export interface NumberFieldProps extends FieldProps, TextInputProps {
  beside?: ReactNode;
}

export function NumberField({ label, error, beside, ...input }: NumberFieldProps) {
  const styles = useStyles();
  const isLargeText = useLargeText();
  return (
    <Field label={label} error={error} testID={input.testID}>
      <View style={isLargeText ? layout.tightStack : layout.row}>
        <Input
          aria-label={label}
          inputMode="decimal"
          enterKeyHint="done"
          invalid={error !== undefined}
          style={[input.value !== '' && styles.number, !isLargeText && layout.fill]}
          {...input}
        />
        {beside}
      </View>
    </Field>
  );
}

interface PickerFieldProps extends FieldProps, Pick<TappableProps, 'onPress' | 'aria-expanded'> {
  value: string;
}

/** Shows a value that is chosen somewhere else. */
export function PickerField(props: PickerFieldProps) {
  const { label, error, value, ...press } = props;
  const styles = useStyles();
  return (
    <Field label={label} error={error} testID={press.testID}>
      <Tappable
        {...press}
        aria-label={`${label}: ${value}`}
        style={[layout.row, styles.box, error !== undefined && styles.invalid]}
      >
        <Text variant="label" style={layout.fill}>
          {value}
        </Text>
        <Icon name="calendar-outline" />
      </Tappable>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: 56,
    paddingHorizontal: 15,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: { minWidth: 0, fontSize: TYPE.label.fontSize, color: colors.text },
  number: { fontSize: TYPE.figure.fontSize, fontWeight: '700' },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.over, outlineColor: colors.over },
}));
