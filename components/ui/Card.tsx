import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '../../src/theme/metrics';
import { themedStyles } from '../../src/theme/theme';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().card, style]} />;
}

/** One row's slice of a card, so that a long list can look like one card and still be virtual. */
export function CardSlice({
  index,
  count,
  ...props
}: ViewProps & { index: number; count: number }) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.slice, index === 0 && styles.first, index === count - 1 && styles.last]}
    />
  );
}

const useStyles = themedStyles((colors) => {
  const surface = { backgroundColor: colors.surface, borderColor: colors.border };
  return {
    card: { ...surface, borderWidth: 1, borderRadius: RADIUS.card, padding: SPACE.card, gap: 10 },
    slice: { ...surface, borderLeftWidth: 1, borderRightWidth: 1 },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
      paddingTop: 4,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
      paddingBottom: 4,
    },
  };
});
