import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  addDays,
  contains,
  datesIn,
  dayOfMonthNear,
  daysSinceMonday,
  type DateRange,
  type LocalDate,
} from '../../src/calendar/dates';
import { useWords } from '../../src/i18n/useWords';
import { BareIconButton } from './Button';
import { DayGrid, DAYS_PER_ROW } from './DayGrid';
import { PickerField } from './Field';
import { layout } from './layout';
import { Eyebrow, Text } from './Text';

interface Props {
  label: string;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  /** Dates outside it are dimmed. They can still be picked, so that the form can say what is wrong. */
  suggested?: DateRange;
  error?: string;
}

function Calendar({ label, value, onChange, suggested }: Props) {
  const { t, format } = useWords();
  const [start, setStart] = useState(dayOfMonthNear(value, 0, 1));
  const end = dayOfMonthNear(start, 1, 1);
  const indent = daysSinceMonday(start);

  return (
    <View>
      <View style={styles.row}>
        <BareIconButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          onPress={() => setStart(dayOfMonthNear(start, -1, 1))}
        />
        <View aria-live="polite" style={layout.fill}>
          <Text variant="label" centered>
            {format.date(start, 'month')}
          </Text>
        </View>
        <BareIconButton
          icon="chevron-forward"
          label={t('common.nextMonth')}
          onPress={() => setStart(end)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {Array.from({ length: DAYS_PER_ROW }, (_, column) => (
          <Eyebrow key={column} centered style={layout.fill}>
            {format.date(addDays(start, column - indent), 'weekdayInitial')}
          </Eyebrow>
        ))}
      </View>
      <DayGrid
        label={label}
        indent={indent}
        value={value}
        onChange={onChange}
        days={datesIn({ start, end }).map((date) => ({
          value: date,
          label: format.date(date, 'withWeekday'),
          dimmed: suggested && !contains(suggested, date),
        }))}
      />
    </View>
  );
}

/** A date whose calendar unfolds beneath it. */
export function DateField(props: Props) {
  const { format } = useWords();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <PickerField
        testID="sheet-date"
        label={props.label}
        error={props.error}
        value={format.date(props.value, 'withWeekday')}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      />
      {isOpen && (
        <Calendar
          {...props}
          onChange={(date) => {
            props.onChange(date);
            setIsOpen(false);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
