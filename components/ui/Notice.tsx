import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '../../src/theme/metrics';
import { useColors } from '../../src/theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TINTS = {
  accent: 'tint',
  good: 'goodTint',
  warning: 'warningTint',
  over: 'overTint',
} as const;

export type Tone = keyof typeof TINTS;

interface Props extends Pick<ViewProps, 'role' | 'testID'> {
  tone: Tone;
  icon?: IconName;
  text: string;
}

/** One tinted line. */
export function Notice({ tone, icon = 'alert-circle-outline', text, role, testID }: Props) {
  const colors = useColors();
  return (
    <View
      aria-live={role && 'polite'}
      style={[styles.notice, { backgroundColor: colors[TINTS[tone]] }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text testID={testID} role={role} color={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADIUS.tile,
  },
  text: { fontWeight: '500' },
});
