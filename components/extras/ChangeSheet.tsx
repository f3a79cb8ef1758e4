import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { Keyboard, View } from 'react-native';

import { useWords } from '../../src/i18n/useWords';
import type { PlanChange } from '../../src/plan/plan';
import { TargetPreview, type TargetPreviewProps } from '../plan/TargetPreview';
import { Sheet, type SheetProps } from '../shell/Sheet';
import { useSave } from '../shell/useSave';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';

interface Props extends Omit<SheetProps, 'footer'>, TargetPreviewProps {
  /** Works the change out afresh when Save is pressed. Null calls the save off. */
  finalChange?: () => Promise<PlanChange | null>;
  removal?: PlanChange;
}

/** Saves a change and then leaves the screen. After a failure the screen stays, with its input. */
export function useSaveAndLeave() {
  const navigation = useNavigation();
  const { savePlan } = useSave();
  const [saving, setSaving] = useState(false);

  async function saveAndLeave(pending: PlanChange | null | Promise<PlanChange | null>) {
    Keyboard.dismiss();
    setSaving(true);
    const change = await pending;
    const saved = change !== null && (await savePlan(change));
    if (saved && navigation.isFocused()) navigation.goBack();
    else setSaving(false);
  }
  return { saving, saveAndLeave };
}

/** A sheet that edits the plan, and shows the new target before it is saved. */
export function ChangeSheet(props: PropsWithChildren<Props>) {
  const { change, explain, finalChange, removal, children, ...sheet } = props;
  const { t } = useWords();
  const { saving, saveAndLeave } = useSaveAndLeave();

  return (
    <Sheet
      {...sheet}
      footer={
        <Button
          testID="sheet-save"
          label={t('common.save')}
          disabled={!change}
          busy={saving}
          onPress={() => void saveAndLeave(finalChange ? finalChange() : change)}
        />
      }
    >
      <View style={[layout.stack, { pointerEvents: saving ? 'none' : 'auto' }]}>{children}</View>
      <TargetPreview change={change} explain={explain} />
      {removal && (
        <Button
          kind="destructive"
          label={t('common.remove')}
          disabled={saving}
          onPress={() => void saveAndLeave(removal)}
        />
      )}
    </Sheet>
  );
}
