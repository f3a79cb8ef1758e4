import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseAmount, asTyped, type AmountProblem } from '../../src/amounts/typed';
import { LIMIT_BYTES, UNITS, type Unit } from '../../src/amounts/units';
import { useWords } from '../../src/i18n/useWords';
import { usePlan } from '../../src/runtime/hooks';
import { NumberField, type NumberFieldProps } from '../ui/Field';
import { useLargeText } from '../ui/LargeText';
import { Segmented } from '../ui/Segmented';

interface Props extends Omit<NumberFieldProps, 'beside'> {
  unit: Unit;
  onChangeUnit: (unit: Unit) => void;
  /** What is wrong with the text itself. It goes before any `error` about the amount. */
  problem?: AmountProblem;
}

export function AmountField({ unit, onChangeUnit, problem, error, ...field }: Props) {
  const { t, format } = useWords();
  const isLargeText = useLargeText();
  const hints = { example: format.number(1.5), limit: format.brief(LIMIT_BYTES) };

  return (
    <NumberField
      {...field}
      error={problem ? t(`amount.${problem}`, hints) : error}
      beside={
        <View style={!isLargeText && styles.units}>
          <Segmented
            label={t('plan.unit')}
            options={UNITS.map((value) => ({ value, label: format.units[value] }))}
            value={unit}
            onChange={onChangeUnit}
          />
        </View>
      }
    />
  );
}

/** The state of a sheet's amount, which starts in the plan's unit. `bytes` is set while it is valid. */
export function useAmountInput(initialBytes?: number, options?: { allowZero: boolean }) {
  const { marks } = useWords().format;
  const { displayUnit } = usePlan();
  const [initial] = useState(
    initialBytes === undefined
      ? { text: '', unit: displayUnit }
      : asTyped(initialBytes, displayUnit, marks),
  );
  const [typed, setTyped] = useState<string>();
  const [unit, setUnit] = useState(initial.unit);
  const { value: bytes, problem } = parseAmount(typed ?? initial.text, unit, marks, options);

  return {
    bytes,
    isEdited: typed !== undefined || unit !== initial.unit,
    field: {
      testID: 'sheet-amount',
      value: typed ?? initial.text,
      onChangeText: setTyped,
      unit,
      onChangeUnit: setUnit,
      problem: typed === undefined ? undefined : problem,
    },
  };
}

const styles = StyleSheet.create({ units: { width: 124 } });
