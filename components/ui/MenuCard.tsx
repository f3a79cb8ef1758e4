import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../src/theme/colors';
import { RADIUS } from '../../src/theme/metrics';
import { themedStyles } from '../../src/theme/theme';
import { Icon, IconTile, type IconName } from './Icon';
import { useLargeText } from './LargeText';
import { layout } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Caption, Text } from './Text';

export interface MenuCardProps extends Omit<TappableProps, 'children' | 'style'> {
  icon: IconName;
  title: string;
  subtitle: string;
  subtitleColor?: ColorName;
  /** A chevron, by default, on a card that can be pressed. */
  trailing?: ReactNode;
}

export function MenuCard(props: MenuCardProps) {
  const { icon, title, subtitle, subtitleColor = 'secondary', trailing, ...press } = props;
  const styles = useStyles();
  const isLargeText = useLargeText();
  const Frame = press.onPress ? Tappable : View;

  return (
    <Frame {...press} style={[layout.row, styles.card]}>
      {!isLargeText && <IconTile name={icon} size={44} round />}
      <View style={layout.fill}>
        <Text variant="label">{title}</Text>
        <Caption color={subtitleColor}>{subtitle}</Caption>
      </View>
      {trailing ?? (press.onPress && <Icon name="chevron-forward" size={18} color="secondary" />)}
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: 14,
    borderRadius: RADIUS.menu,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
