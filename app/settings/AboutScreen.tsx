import { Screen } from '../../components/shell/Screen';
import { Card } from '../../components/ui/Card';
import { layout } from '../../components/ui/layout';
import { Mark } from '../../components/ui/Mark';
import { MenuCard } from '../../components/ui/MenuCard';
import { Caption, Text } from '../../components/ui/Text';
import { useWords } from '../../src/i18n/useWords';
import { useServices } from '../../src/runtime/hooks';
import { useColors } from '../../src/theme/theme';

const POINTS = [
  ['offline', 'cloud-offline-outline'],
  ['account', 'person-outline'],
  ['reads', 'eye-outline'],
  ['keeps', 'phone-portrait-outline'],
  ['counts', 'calculator-outline'],
] as const;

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
      {POINTS.map(([point, icon]) => (
        <MenuCard
          key={point}
          icon={icon}
          title={t(`about.${point}.title`)}
          subtitle={t(`about.${point}.body`)}
        />
      ))}
    </Screen>
  );
}
