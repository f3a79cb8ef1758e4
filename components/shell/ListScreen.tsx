import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSlice } from '../ui/Card';
import { layout } from '../ui/layout';
import { Header, ScreenFrame, useContentPadding, type HeaderProps } from './Screen';
import { useInBatches } from './useInBatches';

// Left on, the list follows a row to its new rank whenever the order changes.
const STAY_PUT = { disabled: true };
// The library's own choice for Android. Elsewhere it would mount more rows.
const DRAW_DISTANCE = 250;

interface Props<Item> extends HeaderProps {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Goes between the title and the rows. */
  children?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** A screen that ends in a card of rows, of which only those near the screen are mounted. */
export function ListScreen<Item>(props: Props<Item>) {
  const { items, keyOf, renderRow, children, footer, ref, title, subtitle, action } = props;
  const batches = useInBatches(items);
  const padding = useContentPadding();

  return (
    <ScreenFrame footer={footer}>
      <FlashList
        ref={ref}
        tabIndex={0}
        {...batches}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <CardSlice index={index} count={items.length}>
            {renderRow(item)}
          </CardSlice>
        )}
        ListHeaderComponent={
          <View style={[layout.stack, styles.header]}>
            <Header title={title} subtitle={subtitle} action={action} />
            {children}
          </View>
        }
        maintainVisibleContentPosition={STAY_PUT}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={padding}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 12 } });
