import { Sheet } from '../../components/shell/Sheet';
import { Button } from '../../components/ui/Button';
import { PointCards, type Point } from '../../components/ui/PointCards';
import { useWords } from '../../src/i18n/useWords';
import { useServices } from '../../src/runtime/hooks';

const STEPS: Point[] = [
  ['accessHelp.try', 'toggle-outline'],
  ['accessHelp.allow', 'ellipsis-vertical'],
  ['accessHelp.again', 'checkmark-outline'],
];

export default function AccessHelpSheet() {
  const { t } = useWords();
  const { device } = useServices();
  return (
    <Sheet
      title={t('accessHelp.title')}
      intro={t('accessHelp.intro')}
      footer={<Button label={t('accessHelp.open')} onPress={() => device.openAppInfo()} />}
    >
      <PointCards points={STEPS} />
    </Sheet>
  );
}
