import { usePlanDraft } from '../../components/plan/PlanEdits';
import { PlanForm, SavePlanButton } from '../../components/plan/PlanForm';
import { TargetPreview } from '../../components/plan/TargetPreview';
import { SettingsMenu } from '../../components/settings/SettingsMenu';
import { Screen } from '../../components/shell/Screen';
import { Card } from '../../components/ui/Card';
import { useKeyboardShown } from '../../components/ui/keyboard';
import { layout } from '../../components/ui/layout';
import { useWords } from '../../src/i18n/useWords';

function DraftPreview() {
  const { canSave, basics } = usePlanDraft();
  return canSave && <TargetPreview change={basics} />;
}

export default function SettingsScreen() {
  const { t } = useWords();
  const isTyping = useKeyboardShown();
  const save = <SavePlanButton label={t('common.save')} />;

  return (
    <Screen title={t('tabs.Settings')} footer={isTyping && save}>
      <Card style={layout.stack}>
        <PlanForm />
        <DraftPreview />
        {!isTyping && save}
      </Card>
      <SettingsMenu />
    </Screen>
  );
}
