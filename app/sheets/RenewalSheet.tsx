import { useState } from 'react';

import { usePlanDraft } from '../../components/plan/PlanEdits';
import { TargetPreview } from '../../components/plan/TargetPreview';
import { Sheet } from '../../components/shell/Sheet';
import { Button } from '../../components/ui/Button';
import { DateField } from '../../components/ui/DateField';
import { DayGrid } from '../../components/ui/DayGrid';
import { NumberField } from '../../components/ui/Field';
import { Segmented } from '../../components/ui/Segmented';
import { Caption } from '../../components/ui/Text';
import { cycleOn } from '../../src/calendar/cycle';
import { useWords } from '../../src/i18n/useWords';
import type { ScreenProps } from '../../src/navigation/routes';
import { LAST_RENEWAL_DAY, MAX_PACK_DAYS } from '../../src/plan/plan';
import { parsePackDays, type RenewalChoice } from '../../src/plan/planDraft';
import { useAppState, useToday } from '../../src/runtime/hooks';

const MONTH_DAYS = Array.from({ length: LAST_RENEWAL_DAY }, (_, index) => ({ value: index + 1 }));
const USUAL_PACK_DAYS = 28;

export default function RenewalSheet({ navigation }: ScreenProps<'Renewal'>) {
  const { t, format } = useWords();
  const today = useToday();
  const hasPlan = useAppState((state) => state.plan !== null);
  const { renewal, basics, edit } = usePlanDraft();
  const [kind, setKind] = useState(renewal.pack ? 'pack' : 'monthly');
  const [daysText, setDaysText] = useState(String(renewal.pack?.days ?? USUAL_PACK_DAYS));
  const [renewsOn, setRenewsOn] = useState(
    hasPlan || renewal.pack ? cycleOn(renewal, today).start : today,
  );

  const days = parsePackDays(daysText, format.marks);
  const asPack =
    days === null ? null : { ...renewal, pack: { days, renewsOn, confirmedOn: today } };

  function choose(chosen: RenewalChoice) {
    edit({ renewal: chosen });
    navigation.goBack();
  }

  return (
    <Sheet
      title={t('renewal.title')}
      holdsInput={kind === 'pack'}
      footer={
        kind === 'pack' && (
          <Button
            label={t('common.done')}
            disabled={!asPack}
            onPress={() => asPack && choose(asPack)}
          />
        )
      }
    >
      <Segmented
        label={t('renewal.title')}
        options={[
          { value: 'monthly', label: t('renewal.monthly') },
          { value: 'pack', label: t('renewal.pack') },
        ]}
        value={kind}
        onChange={setKind}
      />
      {kind === 'monthly' ? (
        <>
          <DayGrid
            label={t('plan.renewsOn')}
            days={MONTH_DAYS}
            value={renewal.pack ? 0 : renewal.renewalDay}
            onChange={(renewalDay) => choose({ renewalDay, pack: null })}
          />
          <Caption>{t('renewal.shortMonths')}</Caption>
        </>
      ) : (
        <>
          <NumberField
            testID="pack-days"
            label={t('renewal.length')}
            inputMode="numeric"
            value={daysText}
            onChangeText={setDaysText}
            error={asPack ? undefined : t('renewal.badLength', { limit: MAX_PACK_DAYS })}
          />
          <DateField label={t('renewal.anchor')} value={renewsOn} onChange={setRenewsOn} />
          {asPack && (
            <Caption>
              {t('renewal.next', { date: format.date(cycleOn(asPack, today).end) })}
            </Caption>
          )}
          {hasPlan && <TargetPreview change={asPack && { ...basics, ...asPack }} />}
        </>
      )}
    </Sheet>
  );
}
