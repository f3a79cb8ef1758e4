import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { cycleOn } from '../../src/calendar/cycle';
import { useWords } from '../../src/i18n/useWords';
import { MODES } from '../../src/plan/plan';
import { useToday } from '../../src/runtime/hooks';
import { AmountLine } from '../ui/AmountLine';
import { Button } from '../ui/Button';
import { Field, PickerField } from '../ui/Field';
import { layout } from '../ui/layout';
import { OptionCard } from '../ui/OptionCard';
import { AmountField } from './AmountField';
import { usePlanDraft } from './PlanEdits';

export function PlanForm() {
  const { t } = useWords();
  const navigation = useNavigation();
  const { edit, renewal, ...draft } = usePlanDraft();

  return (
    <View style={layout.stack}>
      <AmountField
        testID="plan-amount"
        label={t('plan.amount')}
        placeholder={t('plan.amountExample')}
        value={draft.amountText}
        onChangeText={(amountText) => edit({ amountText })}
        unit={draft.unit}
        onChangeUnit={(unit) => edit({ unit })}
        problem={draft.amountTouched || draft.amountText ? draft.amountProblem : undefined}
      />
      <PickerField
        label={t('plan.renewsOn')}
        value={
          renewal.pack
            ? t('plan.everyDays', { count: renewal.pack.days })
            : t('plan.dayOfMonth', { day: renewal.renewalDay })
        }
        onPress={() => {
          Keyboard.dismiss();
          navigation.navigate('Renewal');
        }}
      />
      <Field label={t('plan.mode')}>
        <View role="radiogroup" aria-label={t('plan.mode')} style={layout.tightStack}>
          {MODES.map((mode) => (
            <OptionCard
              key={mode}
              title={t(`modes.${mode}.name`)}
              subtitle={t(`modes.${mode}.hint`)}
              checked={draft.mode === mode}
              onChoose={() => edit({ mode })}
            />
          ))}
        </View>
      </Field>
    </View>
  );
}

/** What the plan as typed comes to per day. */
export function PerDayLine() {
  const { format } = useWords();
  const { basics } = usePlanDraft();
  const today = useToday();
  if (!basics) return null;

  const cycle = cycleOn(basics, today);
  return (
    <View aria-live="polite">
      <AmountLine
        centered
        textKey="plan.perDay"
        amount={format.amount(basics.amountBytes / cycle.lengthDays)}
        date={format.date(cycle.end)}
      />
    </View>
  );
}

export function SavePlanButton({ label }: { label: string }) {
  const { canSave, save } = usePlanDraft();
  const [saving, setSaving] = useState(false);
  return (
    <Button
      testID="plan-save"
      label={label}
      disabled={!canSave}
      busy={saving}
      onPress={() => {
        Keyboard.dismiss();
        setSaving(true);
        void save().then(() => setSaving(false));
      }}
    />
  );
}
