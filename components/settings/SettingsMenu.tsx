import { useNavigation } from '@react-navigation/native';

import { LANGUAGES } from '../../src/i18n/languages';
import { useWords } from '../../src/i18n/useWords';
import { useAppState, useServices } from '../../src/runtime/hooks';
import { selectLanguage } from '../../src/runtime/state';
import { MenuCard } from '../ui/MenuCard';

export function SettingsMenu() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { usage, device } = useServices();
  const access = useAppState((state) => state.access);
  const language = useAppState(selectLanguage);
  const { alerts, accent, scheme } = useAppState((state) => state.preferences);

  return (
    <>
      <MenuCard
        icon="shield-checkmark-outline"
        title={t('access.title')}
        subtitle={t(`access.status.${access}`)}
        subtitleColor={access === 'granted' ? 'good' : 'warning'}
        onPress={() => usage.openSettings()}
      />
      <MenuCard
        icon="options-outline"
        title={t('extras.title')}
        subtitle={t('extras.hint')}
        onPress={() => navigate('Extras')}
      />
      <MenuCard
        icon="notifications-outline"
        title={t('alerts.title')}
        subtitle={alerts.length > 0 ? t('alerts.on', { count: alerts.length }) : t('alerts.hint')}
        onPress={() => navigate('Alerts')}
      />
      <MenuCard
        icon="grid-outline"
        title={t('widgets.title')}
        subtitle={t('widgets.hint')}
        onPress={() => navigate('Widgets')}
      />
      <MenuCard
        icon="color-palette-outline"
        title={t('appearance.title')}
        subtitle={`${t(`appearance.accents.${accent}`)} · ${t(`appearance.schemes.${scheme}`)}`}
        onPress={() => navigate('Appearance')}
      />
      <MenuCard
        icon="language-outline"
        title={t('language.title')}
        subtitle={LANGUAGES[language].ownName}
        onPress={() => navigate('Language')}
      />
      <MenuCard
        icon="lock-closed-outline"
        title={t('about.title')}
        subtitle={t('about.version', { version: device.appVersion })}
        onPress={() => navigate('About')}
      />
    </>
  );
}
