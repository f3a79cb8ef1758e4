import { OnboardingPanel } from '../../components/onboarding/OnboardingPanel';
import { PerDayLine, PlanForm, SavePlanButton } from '../../components/plan/PlanForm';
import { useLargeText } from '../../components/ui/LargeText';
import { Notice } from '../../components/ui/Notice';
import { Caption } from '../../components/ui/Text';
import { useWords } from '../../src/i18n/useWords';
import { useAppState } from '../../src/runtime/hooks';

export default function SetupScreen() {
  const { t } = useWords();
  const planUnreadable = useAppState((state) => state.planUnreadable);
  // Large text in the footer would leave the form no room.
  const isLargeText = useLargeText();

  return (
    <OnboardingPanel
      step="setup"
      footer={
        <>
          {!isLargeText && <PerDayLine />}
          <SavePlanButton label={t('setup.save')} />
        </>
      }
    >
      {planUnreadable && <Notice role="alert" tone="warning" text={t('errors.planUnreadable')} />}
      <PlanForm />
      <Caption centered>{t('setup.counted')}</Caption>
      {isLargeText && <PerDayLine />}
    </OnboardingPanel>
  );
}
