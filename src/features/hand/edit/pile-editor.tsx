import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPileEntry, type PileEntry, PileTile } from '@/components/pile-tile';
import { TILE_HEIGHT_RATIO, TileSlot } from '@/components/tile';
import { Button } from '@/ui/controls/button';
import { Pressable } from '@/ui/controls/pressable';
import { useStableCallback } from '@/ui/controls/use-stable-callback';
import { useShowToast } from '@/ui/feedback/toast';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { AREA_TILE_GAP, AreaCard, useAreaTileWidth } from './area-card';

const TILES_PER_ROW = 6;

type PileEditorProps = {
  discards: PileEntry[];
  hint: string;
  aside?: ReactNode;
  onMarkRiichi?: (index: number) => void;
  /** Returns false if the tile would become a fifth visible copy. */
  onToggleCalled: (index: number) => boolean;
  onRemove: (index: number) => void;
};

/** A pile as it lies on the table. Pressing a tile selects it and shows its actions. */
export function PileEditor(props: PileEditorProps) {
  const { discards, hint, aside, onMarkRiichi, onToggleCalled, onRemove } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useShowToast();
  const tileWidth = useAreaTileWidth();
  // A selection expires when the pile's length changes, because its index may then mean another tile.
  const [selection, setSelection] = useState<{ index: number; pileLength: number } | null>(null);
  const selectedIndex = selection?.pileLength === discards.length ? selection.index : null;
  const toggleSelection = useStableCallback((index: number) =>
    setSelection(index === selectedIndex ? null : { index, pileLength: discards.length }),
  );

  function toggleCalled(index: number) {
    if (!onToggleCalled(index)) showToast({ kind: 'error', message: t('hand.pile.mustBeCalled') });
  }

  function renderAction(label: string, tone: 'secondary' | 'danger', applyAction: () => void) {
    const handlePress = () => {
      setSelection(null);
      applyAction();
    };
    return <Button label={label} tone={tone} style={styles.action} onPress={handlePress} />;
  }

  const actions =
    selectedIndex === null ? undefined : (
      <View style={styles.actions}>
        {onMarkRiichi &&
          renderAction(t('hand.pile.riichiTile'), 'secondary', () => onMarkRiichi(selectedIndex))}
        {renderAction(
          t(discards[selectedIndex]?.isCalled ? 'hand.pile.notCalled' : 'hand.pile.called'),
          'secondary',
          () => toggleCalled(selectedIndex),
        )}
        {renderAction(t('hand.pile.remove'), 'danger', () => onRemove(selectedIndex))}
      </View>
    );
  // One tile of a row may lie sideways.
  const rowWidth = Math.ceil(
    (TILES_PER_ROW - 1) * (tileWidth + AREA_TILE_GAP) + tileWidth * TILE_HEIGHT_RATIO,
  );
  return (
    <AreaCard hint={hint} footer={actions} aside={aside} rowWidth={rowWidth}>
      {discards.map((discard, index) => (
        <PileButton
          key={index}
          {...discard}
          index={index}
          width={tileWidth}
          isSelected={index === selectedIndex}
          onPress={toggleSelection}
        />
      ))}
      <TileSlot width={tileWidth} variant="next" />
    </AreaCard>
  );
}

type PileButtonProps = PileEntry & {
  index: number;
  width: number;
  isSelected: boolean;
  onPress: (index: number) => void;
};

const PileButton = memo(function PileButton({
  index,
  width,
  isSelected,
  onPress,
  ...entry
}: PileButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      accessibilityLabel={`${index + 1}: ${formatPileEntry(t, entry)}`}
      accessibilityState={{ selected: isSelected }}
      isRepeatable={false}
      style={[styles.tileButton, isSelected && styles.raised]}
      onPress={() => onPress(index)}
    >
      <PileTile {...entry} width={width} style={isSelected && styles.selected} />
    </Pressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  tileButton: { minWidth: 0, minHeight: 0 },
  raised: { zIndex: 1, transform: [{ scale: 1.12 }] },
  selected: { outlineWidth: 3, outlineStyle: 'solid', outlineColor: colors.primary },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8, borderRadius: RADII.control },
}));
