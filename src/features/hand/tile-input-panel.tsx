import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addMeld, addTile, removeHandEntry } from '@/domain/tiles/edit-hand';
import { type Hand, MELD_KINDS, type MeldKind } from '@/domain/tiles/hand';
import type { Tile } from '@/domain/tiles/tile';
import { useStores } from '@/stores/stores-context';
import { Text } from '@/ui/content/text';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { Column } from '@/ui/layout/stack';
import { GAP, SCREEN_PADDING } from '@/ui/theme/theme';
import { createStylesHook } from '@/ui/theme/themed-styles';

import { TileKeyboard } from './tile-keyboard';

export type HandArea = keyof Hand;

const HAND_AREAS: HandArea[] = ['concealedTiles', 'melds', 'discardedTiles', 'seenTiles'];

type TileInputPanelProps = { area: HandArea; isPinned: boolean; onAreaChange: (area: HandArea) => void };

/** The area switch and the keyboard that fills the selected area. */
export const TileInputPanel = observer(function TileInputPanel({
  area,
  isPinned,
  onAreaChange,
}: TileInputPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { handEditor } = useStores();
  const { hand } = handEditor;
  const [meldKind, setMeldKind] = useState<MeldKind>('chi');
  const [hasRedFive, setHasRedFive] = useState(false);

  /** The hand after pressing the key of `tile`, or `null` if that is not allowed. */
  const applyKey = useCallback(
    (tile: Tile) =>
      area === 'melds'
        ? addMeld(handEditor.hand, { kind: meldKind, tile, hasRedFive })
        : addTile(handEditor.hand, area, tile),
    [area, handEditor, hasRedFive, meldKind],
  );

  const enterTile = useCallback(
    (tile: Tile) => {
      const editedHand = applyKey(tile);
      if (editedHand !== null) handEditor.setHand(editedHand);
      setHasRedFive(false);
    },
    [applyKey, handEditor],
  );

  function removeLastEntry() {
    const lastIndex = hand[area].length - 1;
    handEditor.setHand(removeHandEntry(hand, area, lastIndex));
  }

  return (
    <Column gap={6} style={isPinned && styles.pinned}>
      {area === 'melds' && meldKind === 'chi' && (
        <Text size="caption" color="textMuted" align="center">
          {t('hand.chiHint')}
        </Text>
      )}
      {area === 'melds' && (
        <SegmentedControl
          label={t('hand.meldKind')}
          values={MELD_KINDS}
          selectedValue={meldKind}
          getValueLabel={(kind) => t(`hand.meldKinds.${kind}`)}
          onChange={setMeldKind}
        />
      )}
      <SegmentedControl
        label={t('hand.area')}
        values={HAND_AREAS}
        selectedValue={area}
        getValueLabel={(value) => t(`hand.areas.${value}`)}
        onChange={onAreaChange}
      />
      <TileKeyboard
        hasRedFive={hasRedFive}
        canRemove={hand[area].length > 0}
        canEnterTile={(tile) => applyKey(tile) !== null}
        onEnterTile={enterTile}
        onToggleRedFive={() => setHasRedFive(!hasRedFive)}
        onRemove={removeLastEntry}
      />
    </Column>
  );
});

const useStyles = createStylesHook((colors) => ({
  pinned: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: GAP,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
