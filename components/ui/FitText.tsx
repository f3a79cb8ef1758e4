import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TYPE } from '../../src/theme/metrics';
import { Text, type TextProps } from './Text';

/** One centred line that shrinks as far as it must, for places that cannot grow or wrap. */
export function FitText({ variant = 'body', ...props }: TextProps) {
  const [room, setRoom] = useState(0);
  const [natural, setNatural] = useState({ width: 0, height: TYPE[variant].lineHeight });
  const scale = room > 0 && natural.width > room ? room / natural.width : 1;

  return (
    <View
      style={[styles.room, { height: natural.height * scale }]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      <View
        style={[styles.line, { transform: [{ scale }] }]}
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
    justifyContent: 'center',
  },
  line: { position: 'absolute' },
  text: { maxWidth: undefined },
});
