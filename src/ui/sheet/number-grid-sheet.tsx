import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'remeda';

import { type IntegerRange, splitIntoPages } from './number-grid-pages';
import { Sheet } from './sheet';
import { useCloseSheet } from './sheet-context';
import { Text } from '../content/text';
import { Choice } from '../controls/choice';
import { SegmentedControl } from '../controls/segmented-control';
import { useStableCallback } from '../controls/use-stable-callback';
import { useWindowLayout } from '../layout/use-window-layout';

const CELL_HEIGHT = 48;
const CELL_GAP = 5;

type NumberGridProps = { value: number | null; range: IntegerRange; onSelect: (value: number) => void };

export function NumberGridSheet({
  title,
  onDismiss,
  ...gridProps
}: NumberGridProps & { title: string; onDismiss: () => void }) {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <NumberGrid {...gridProps} title={title} />
    </Sheet>
  );
}

/** A long range has several pages, and opens at the page of `value`. */
function NumberGrid({ title, value, range, onSelect }: NumberGridProps & { title: string }) {
  const closeSheet = useCloseSheet();
  const { contentWidth, isStacked } = useWindowLayout();
  const pages = splitIntoPages(range);
  const nearestValue = clamp(value ?? range.min, range);
  const [pageIndex, setPageIndex] = useState(pages.findIndex((page) => page.includes(nearestValue)));
  const selectCell = useStableCallback((cellValue: number) => {
    onSelect(cellValue);
    closeSheet();
  });

  const columnCount = isStacked ? 3 : 6;
  // One point is left over, because a rounded sum of widths above `contentWidth` would wrap the last column.
  const cellWidth = (contentWidth - 1 + CELL_GAP) / columnCount - CELL_GAP;
  // The sheet keeps the height of its longest page.
  const rowCount = Math.ceil(Math.max(...pages.map((page) => page.length)) / columnCount);

  return (
    <>
      {pages.length > 1 && (
        <SegmentedControl
          label={title}
          values={[...pages.keys()]}
          selectedValue={pageIndex}
          getValueLabel={(index) => [pages[index]?.[0], pages[index]?.at(-1)].join('–')}
          onChange={setPageIndex}
        />
      )}
      <View style={[styles.grid, { minHeight: rowCount * (CELL_HEIGHT + CELL_GAP) - CELL_GAP }]}>
        {pages[pageIndex]?.map((cellValue) => (
          <Cell
            key={cellValue}
            value={cellValue}
            width={cellWidth}
            isSelected={cellValue === value}
            onSelect={selectCell}
          />
        ))}
      </View>
    </>
  );
}

type CellProps = { value: number; width: number; isSelected: boolean; onSelect: (value: number) => void };

const Cell = memo(function Cell({ value, width, isSelected, onSelect }: CellProps) {
  return (
    <Choice
      accessibilityLabel={String(value)}
      isSelected={isSelected}
      style={[styles.cell, { width }]}
      onPress={() => onSelect(value)}
    >
      <Text size="subtitle" weight="bold" color={isSelected ? 'onPrimary' : 'text'} align="center">
        {value}
      </Text>
    </Choice>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CELL_GAP },
  cell: { minHeight: CELL_HEIGHT, flexGrow: 0 },
});
