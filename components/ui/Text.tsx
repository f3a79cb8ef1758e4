import { Text as PlainText, StyleSheet, type TextProps as PlainTextProps } from 'react-native';

import type { ColorName } from '../../src/theme/colors';
import { TYPE } from '../../src/theme/metrics';
import { useColors } from '../../src/theme/theme';

export interface TextProps extends PlainTextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <PlainText
      {...props}
      style={[
        styles.base,
        styles[variant],
        centered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

/** The quiet line under a title or a figure. */
export function Caption(props: TextProps) {
  return <Text variant="caption" color="secondary" {...props} />;
}

/** The small spaced capitals above a figure. */
export function Eyebrow(props: TextProps) {
  return <Text variant="capitals" color="secondary" {...props} />;
}

const styles = StyleSheet.create({
  ...TYPE,
  base: { fontVariant: ['tabular-nums'], flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
