import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TYPE } from '../../src/theme/metrics';
import { Text, type TextProps } from './Text';

interface Props extends TextProps {
  align?: 'center' | 'right';
}

/** One line that shrinks as far as it must, for places that cannot grow or wrap. */
export function FitText({ variant = 'body', align = 'center', ...props }: Props) {
  const [room, setRoom] = useState(0);
  const [natural, setNatural] = useState({ width: 0, height: TYPE[variant].lineHeight });
  const scale = room > 0 && natural.width > room ? room / natural.width : 1;

  return (
    <View
      style={[styles.room, styles[align], { height: natural.height * scale }]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      <View
        style={[styles.line, { transform: [{ scale }], transformOrigin: align }]}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setNatural(layout)}
      >
        <Text {...props} variant={variant} numberOfLines={1} style={styles.text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // An absolute child of a row is measured with no limit on its width.
  room: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
  },
  center: { justifyContent: 'center' },
  right: { justifyContent: 'flex-end' },
  line: { position: 'absolute' },
  text: { maxWidth: undefined },
});
