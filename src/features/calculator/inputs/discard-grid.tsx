import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { chunk, clamp, range } from 'remeda';

import { setDiscardCount } from '@/domain/situation/commands/calculator';
import { REGULAR_DISCARD_COUNT } from '@/domain/situation/input-ranges';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { useHaptic } from '@/ui/controls/haptics';
import { Pressable } from '@/ui/controls/pressable';
import { useWindowLayout } from '@/ui/layout/use-window-layout';
import { createStylesHook } from '@/ui/theme/themed-styles';

const CELL_NUMBERS = range(1, REGULAR_DISCARD_COUNT + 1);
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

type DiscardGridProps = {
  /** A divisor of 18. */
  columnCount: number;
};

/** Discards 1–18, laid out like a pile: one surface to tap or drag across. Only the stepper goes higher. */
export function DiscardGrid({ columnCount }: DiscardGridProps) {
  const styles = useStyles();
  const playHaptic = useHaptic();
  const { isCompact } = useWindowLayout();
  const { draft } = useStores();
  const [size, setSize] = useState({ width: 1, height: 1 });

  const dragGesture = usePanGesture({
    // The callback uses the store, which cannot be copied to the UI runtime.
    disableReanimated: true,
    activeOffsetX: DRAG_ACTIVATION_OFFSET,
    // In the compact layout a drag that starts vertically scrolls the controls.
    activeOffsetY: isCompact ? undefined : DRAG_ACTIVATION_OFFSET,
    onUpdate: ({ x, y }) => {
      const rowIndex = getCellIndex(y, size.height, CELL_NUMBERS.length / columnCount);
      const cellNumber = rowIndex * columnCount + getCellIndex(x, size.width, columnCount) + 1;
      if (draft.applyCommand(setDiscardCount, cellNumber)) playHaptic();
    },
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        testID="discard-grid"
        collapsable={false}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        {chunk(CELL_NUMBERS, columnCount).map((cellNumbers) => (
          <View key={cellNumbers[0]} style={styles.row}>
            {cellNumbers.map((cellNumber) => (
              <Cell key={cellNumber} cellNumber={cellNumber} />
            ))}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const Cell = observer(function Cell({ cellNumber }: { cellNumber: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { calculator, draft } = useStores();
  // Through `computed`, a change of the discard count re-renders only the cells whose state changes.
  const state = computed(() => getCellState(cellNumber, draft.fields.discardCount)).get();
  const isDisabled = computed(() => cellNumber < calculator.discardCountRange.min).get();
  return (
    <Pressable
      accessibilityLabel={t('counts.discards', { count: cellNumber })}
      accessibilityState={{ selected: state === 'current' }}
      isDisabled={isDisabled}
      isInsideGesture
      style={styles.cell}
      onPress={() => draft.applyCommand(setDiscardCount, cellNumber)}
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
