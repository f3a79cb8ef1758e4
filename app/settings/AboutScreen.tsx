import { Screen } from '../../components/shell/Screen';
import { Card } from '../../components/ui/Card';
import { layout } from '../../components/ui/layout';
import { Mark } from '../../components/ui/Mark';
import { PointCards, type Point } from '../../components/ui/PointCards';
import { Caption, Text } from '../../components/ui/Text';
import { useWords } from '../../src/i18n/useWords';
import { useServices } from '../../src/runtime/hooks';
import { useColors } from '../../src/theme/theme';

const POINTS: Point[] = [
  ['about.offline', 'cloud-offline-outline'],
  ['about.account', 'person-outline'],
  ['about.reads', 'eye-outline'],
  ['about.keeps', 'phone-portrait-outline'],
  ['about.counts', 'calculator-outline'],
];

export default function AboutScreen() {
  const { t } = useWords();
  const { accent } = useColors();
  const { device } = useServices();

  return (
    <Screen title={t('about.title')}>
      <Card style={layout.centered}>
        <Mark size={52} color={accent} />
        <Text variant="title">{t('appName')}</Text>
        <Text centered>{t('setup.body')}</Text>
        <Caption>{t('about.version', { version: device.appVersion })}</Caption>
      </Card>
      <PointCards points={POINTS} />
    </Screen>
  );
}
