import { Sheet } from '../../components/shell/Sheet';
import { Button } from '../../components/ui/Button';
import { MenuCard } from '../../components/ui/MenuCard';
import { useWords } from '../../src/i18n/useWords';
import { useServices } from '../../src/runtime/hooks';

const STEPS = [
  ['try', 'toggle-outline'],
  ['allow', 'ellipsis-vertical'],
  ['again', 'checkmark-outline'],
] as const;

export default function AccessHelpSheet() {
  const { t } = useWords();
  const { device } = useServices();
  return (
    <Sheet
      title={t('accessHelp.title')}
      intro={t('accessHelp.intro')}
      footer={<Button label={t('accessHelp.open')} onPress={() => device.openAppInfo()} />}
    >
      {STEPS.map(([step, icon]) => (
        <MenuCard
          key={step}
          icon={icon}
          title={t(`accessHelp.${step}.title`)}
          subtitle={t(`accessHelp.${step}.body`)}
        />
      ))}
    </Sheet>
  );
}
