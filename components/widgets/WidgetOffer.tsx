import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useWords } from '../../src/i18n/useWords';
import { useAppState, useServices } from '../../src/runtime/hooks';
import type { AppState } from '../../src/runtime/state';
import { colorsFor } from '../../src/theme/colors';
import { RADIUS, SPACE } from '../../src/theme/metrics';
import { ColorsContext, useColors, useSystemScheme } from '../../src/theme/theme';
import type { WidgetKind } from '../../src/widgets/snapshot';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Caption, Text } from '../ui/Text';
import { WidgetPreview } from './WidgetPreview';

function selectShown({ snapshot, now, zone, preferences }: AppState) {
  return { snapshot, now, zone, accent: preferences.accent };
}

export function WidgetOffer({ kind }: { kind: WidgetKind }) {
  const { t } = useWords();
  const { widgets } = useServices();
  const { heroFrom, heroTo } = useColors();
  const { snapshot, now, zone, accent } = useAppState(useShallow(selectShown));
  // The home screen is light or dark as the phone is, whatever the app is set to.
  const scheme = useSystemScheme();
  const [canPin, setCanPin] = useState(true);

  return (
    <Card style={styles.card}>
      <LinearGradient colors={[heroTo, heroFrom]} style={styles.wallpaper}>
        <ColorsContext value={colorsFor(accent, scheme)}>
          {snapshot && <WidgetPreview {...{ kind, snapshot, scheme, now, zone }} />}
        </ColorsContext>
      </LinearGradient>
      <View style={[layout.stack, styles.body]}>
        <View>
          <Text role="heading" variant="strong">
            {t(`widgets.${kind}.name`)}
          </Text>
          <Caption>{t(`widgets.${kind}.hint`)}</Caption>
        </View>
        {!canPin && <Notice role="alert" tone="warning" text={t('widgets.byHand')} />}
        <Button
          kind="tinted"
          label={t('widgets.add')}
          onPress={() => void widgets.requestPin(kind).then(setCanPin, () => setCanPin(false))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  wallpaper: {
    paddingHorizontal: 10,
    paddingVertical: 16,
    borderTopLeftRadius: RADIUS.card - 1,
    borderTopRightRadius: RADIUS.card - 1,
  },
  body: { padding: SPACE.card },
});
