import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../theme/theme';

type GridProps<Item> = {
  items: readonly Item[];
  columnCount: number;
  gap?: number;
  renderItem: (item: Item) => ReactNode;
};

/** Equal-width columns. An item with `flexGrow: 1` fills the height of its row. */
export function Grid<Item extends string | number>({
  items,
  columnCount,
  gap = GAP,
  renderItem,
}: GridProps<Item>) {
  // Rounded down, because a sum of widths just above 100% would wrap the last column.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {items.map((item) => (
        <View key={item} style={{ width: `${widthPercent}%`, padding: gap / 2 }}>
          {renderItem(item)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
