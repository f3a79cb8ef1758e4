import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { OnboardingPanel } from '../../components/onboarding/OnboardingPanel';
import { Button, TextButton } from '../../components/ui/Button';
import { layout } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { PointCards, type Point } from '../../components/ui/PointCards';
import { useWords } from '../../src/i18n/useWords';
import type { ScreenProps } from '../../src/navigation/routes';
import { useRuntime } from '../../src/runtime/hooks';

const POINTS: Point[] = [
  ['permission.turnOn', 'toggle-outline'],
  ['permission.private', 'cloud-offline-outline'],
  ['permission.mobileOnly', 'cellular-outline'],
];

export default function PermissionScreen({ navigation }: ScreenProps<'Permission'>) {
  const { t } = useWords();
  const { services, refresh } = useRuntime();
  const [isStillOff, setIsStillOff] = useState(false);

  // Access takes this screen away, so being here after a recheck means that there is none.
  useEffect(
    () =>
      services.lifecycle.onVisibilityChange((visible) => {
        if (visible) void refresh().then(() => setIsStillOff(true));
      }),
    [services, refresh],
  );

  return (
    <OnboardingPanel
      step="permission"
      footer={
        <>
          {isStillOff && <Notice role="alert" tone="warning" text={t('permission.stillOff')} />}
          <Button label={t('permission.open')} onPress={() => services.usage.openSettings()} />
        </>
      }
    >
      <View style={layout.tightStack}>
        <PointCards points={POINTS} />
        <TextButton
          label={t('accessHelp.title')}
          onPress={() => navigation.navigate('AccessHelp')}
        />
      </View>
    </OnboardingPanel>
  );
}
