import { observer } from 'mobx-react-lite';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { chunk, clamp, range } from 'remeda';

import { INPUT_RANGES } from '@/domain/situation/input-ranges';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { useHaptic } from '@/ui/controls/haptics';
import { Pressable } from '@/ui/controls/pressable';
import { Column } from '@/ui/layout/stack';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { createStylesHook } from '@/ui/theme/themed-styles';

const COLUMN_COUNT = 6;
const GRID_ROWS = chunk(range(1, INPUT_RANGES.discardCount.max + 1), COLUMN_COUNT);
const DRAG_ACTIVATION_OFFSET: [number, number] = [-8, 8];

const CELL_TEXT_COLORS = { past: 'tileText', current: 'onPrimary', future: 'textMuted' } as const;
type CellState = keyof typeof CELL_TEXT_COLORS;

function getCellState(cellNumber: number, discardCount: number): CellState {
  if (cellNumber === discardCount) return 'current';
  return cellNumber < discardCount ? 'past' : 'future';
}

/** The index of the cell at `offset` along a side of `length` that holds `cellCount` cells. */
function getCellIndex(offset: number, length: number, cellCount: number): number {
  return clamp(Math.floor((offset / length) * cellCount), { min: 0, max: cellCount - 1 });
}

/** The discard count, laid out like the discards on the table: one surface to tap or drag across. */
export const DiscardGrid = observer(function DiscardGrid() {
  const styles = useStyles();
  const playHaptic = useHaptic();
  const { isCompact, isStacked } = useWindowLayout();
  const { calculator } = useStores();
  const { discardCount } = calculator.fields;
  const [size, setSize] = useState({ width: 1, height: 1 });
  const selectCell = useCallback(
    (cellNumber: number) => calculator.setDiscardCount(cellNumber),
    [calculator],
  );

  const dragGesture = usePanGesture({
    // The callback uses the store, which cannot be copied to the UI runtime.
    disableReanimated: true,
    activeOffsetX: DRAG_ACTIVATION_OFFSET,
    // In the compact layout a drag that starts vertically scrolls the controls.
    activeOffsetY: isCompact ? undefined : DRAG_ACTIVATION_OFFSET,
    onUpdate: ({ x, y }) => {
      const rowIndex = getCellIndex(y, size.height, GRID_ROWS.length);
      const cellNumber = rowIndex * COLUMN_COUNT + getCellIndex(x, size.width, COLUMN_COUNT) + 1;
      if (cellNumber === calculator.fields.discardCount) return;
      playHaptic();
      selectCell(cellNumber);
    },
  });

  return (
    <Column isFlexible={!isStacked}>
      <GestureDetector gesture={dragGesture}>
        <View
          testID="discard-grid"
          collapsable={false}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        >
          {GRID_ROWS.map((cellNumbers) => (
            <View key={cellNumbers[0]} style={styles.row}>
              {cellNumbers.map((cellNumber) => (
                <Cell
                  key={cellNumber}
                  cellNumber={cellNumber}
                  state={getCellState(cellNumber, discardCount)}
                  onSelect={selectCell}
                />
              ))}
            </View>
          ))}
        </View>
      </GestureDetector>
    </Column>
  );
});

type CellProps = { cellNumber: number; state: CellState; onSelect: (cellNumber: number) => void };

const Cell = memo(function Cell({ cellNumber, state, onSelect }: CellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      accessibilityLabel={t('counts.discards', { count: cellNumber })}
      accessibilityState={{ selected: state === 'current' }}
      isInsideGesture
      style={styles.cell}
      onPress={() => onSelect(cellNumber)}
    >
      <View style={[styles.face, styles[state]]}>
        <Text
          size="footnote"
          weight={state === 'future' ? 'semibold' : 'bold'}
          color={CELL_TEXT_COLORS[state]}
        >
          {cellNumber}
        </Text>
      </View>
    </Pressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0, minHeight: 30, padding: 1.5 },
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
  past: {
    backgroundColor: colors.tileFace,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.tileOutline,
    borderBottomColor: colors.tileEdge,
  },
  current: { backgroundColor: colors.primary },
  future: { backgroundColor: colors.surfaceVariant },
}));
