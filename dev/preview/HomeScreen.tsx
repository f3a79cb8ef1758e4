import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { layout } from '../../components/ui/layout';
import { Tappable } from '../../components/ui/Tappable';
import { WidgetPreview } from '../../components/widgets/WidgetPreview';
import { RADIUS } from '../../src/theme/metrics';
import { useSystemScheme } from '../../src/theme/theme';
import { usePhoneTime } from './usePhoneTime';

export function HomeScreen() {
  const { phone } = window;
  const { snapshot } = useStore(phone.state);
  const scheme = useSystemScheme();
  const { now, zone } = usePhoneTime();

  return (
    <LinearGradient colors={['#6B8AA8', '#38495F']} style={[layout.stack, styles.wallpaper]}>
      {snapshot &&
        (['ring', 'overview'] as const).map((kind) => (
          <Tappable key={kind} testID={`widget-${kind}`} onPress={phone.tapWidget}>
            <WidgetPreview {...{ kind, snapshot, scheme, now, zone }} />
          </Tappable>
        ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ wallpaper: { padding: 16, borderRadius: RADIUS.sheet } });
