import { StyleSheet } from 'react-native';
import { range as createRange } from 'remeda';

import { Sheet } from './sheet';
import { useCloseSheet } from './sheet-context';
import { Text } from '../content/text';
import { Choice } from '../controls/choice';
import { Grid } from '../layout/grid';
import { useWindowLayout } from '../layout/use-window-layout';

const CELL_HEIGHT = 50;
const CELL_GAP = 5;
const ROWS_ABOVE_SELECTION = 5;

type NumberGridProps = {
  value: number;
  range: { min: number; max: number };
  onSelect: (value: number) => void;
};

export function NumberGridSheet({
  title,
  onDismiss,
  ...gridProps
}: NumberGridProps & { title: string; onDismiss: () => void }) {
  const columnCount = useWindowLayout().isStacked ? 3 : 6;
  const selectedRowIndex = Math.floor((gridProps.value - gridProps.range.min) / columnCount);
  const scrollOffset = Math.max(0, selectedRowIndex - ROWS_ABOVE_SELECTION) * (CELL_HEIGHT + CELL_GAP);
  return (
    <Sheet title={title} initialScrollOffset={scrollOffset} onDismiss={onDismiss}>
      <NumberGrid {...gridProps} columnCount={columnCount} />
    </Sheet>
  );
}

function NumberGrid({ value, range, columnCount, onSelect }: NumberGridProps & { columnCount: number }) {
  const closeSheet = useCloseSheet();

  return (
    <Grid
      items={createRange(range.min, range.max + 1)}
      columnCount={columnCount}
      gap={CELL_GAP}
      renderItem={(cellValue) => (
        <Choice
          accessibilityLabel={String(cellValue)}
          isSelected={cellValue === value}
          style={styles.cell}
          onPress={() => {
            onSelect(cellValue);
            closeSheet();
          }}
        >
          <Text
            size="subtitle"
            weight="bold"
            color={cellValue === value ? 'onPrimary' : 'text'}
            align="center"
          >
            {cellValue}
          </Text>
        </Choice>
      )}
    />
  );
}

const styles = StyleSheet.create({ cell: { minHeight: CELL_HEIGHT } });
