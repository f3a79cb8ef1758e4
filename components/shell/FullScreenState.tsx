import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { StateCard } from '../ui/StateCard';
import { ScreenFrame, useContentPadding } from './Screen';

export function FullScreenState(props: ComponentProps<typeof StateCard>) {
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={[styles.content, useContentPadding()]}>
        <StateCard tone="warning" {...props} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
