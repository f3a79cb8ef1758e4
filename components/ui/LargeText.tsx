import { createContext, use, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { TYPE } from '../../src/theme/metrics';
import { Text } from './Text';

const LARGE_FROM_SCALE = 1.25;

const LargeTextContext = createContext(false);

/** Whether text is large enough that side-by-side parts should stack. */
export function useLargeText(): boolean {
  return use(LargeTextContext);
}

/** Measures a line of body text: Android scales each size differently, so one factor cannot tell. */
export function LargeTextProvider({ children }: PropsWithChildren) {
  const [isLarge, setIsLarge] = useState(false);
  return (
    <LargeTextContext value={isLarge}>
      <Text
        aria-hidden
        style={styles.probe}
        onLayout={({ nativeEvent }) =>
          setIsLarge(nativeEvent.layout.height >= TYPE.body.fontSize * LARGE_FROM_SCALE)
        }
      >
        {'\u00a0'}
      </Text>
      {children}
    </LargeTextContext>
  );
}

const styles = StyleSheet.create({
  probe: { position: 'absolute', lineHeight: TYPE.body.fontSize },
});
