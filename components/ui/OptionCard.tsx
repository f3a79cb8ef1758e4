import { View } from 'react-native';

import { RADIUS } from '../../src/theme/metrics';
import { themedStyles } from '../../src/theme/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Radio } from './Radio';
import { Caption, Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  checked: boolean;
  onChoose: () => void;
}

export function OptionCard({ title, subtitle, checked, onChoose }: Props) {
  const styles = useStyles();
  const quiet = checked ? 'onAccent' : 'secondary';
  return (
    <Radio
      checked={checked}
      onChoose={onChoose}
      style={[layout.row, styles.card, checked && styles.checked]}
    >
      <View style={layout.fill}>
        <Text variant="label" color={checked ? 'onAccent' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && <Caption color={quiet}>{subtitle}</Caption>}
      </View>
      <Icon name={checked ? 'checkmark-circle' : 'ellipse-outline'} size={24} color={quiet} />
    </Radio>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    minHeight: 56,
    paddingHorizontal: 18,
    paddingVertical: 13,
    borderRadius: RADIUS.control,
    backgroundColor: colors.soft,
  },
  checked: { backgroundColor: colors.accent },
}));
