import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { TileKeyboard } from '@/components/tile-keyboard';
import { declareRon } from '@/domain/situation/commands/ron';
import { listExhaustedTiles } from '@/domain/situation/visible-tiles';
import type { Tile } from '@/domain/tiles/tile';
import { useStores } from '@/stores/stores-context';
import { SCREEN_PADDING } from '@/ui/theme/theme';

import { addToTarget, countTargetEntries, HAND_TARGET, removeFromTarget } from './edit/tile-target';
import { useHandTab } from './hand-tab-state';

/** Stays mounted while it is hidden, so that a discard does not mount 34 keys and reload their images. */
export const HandKeyboard = observer(function HandKeyboard() {
  const { draft } = useStores();
  const tab = useHandTab();
  const { editTarget, hasKeyboard, meldKind: kind } = tab;
  const { situation } = draft;
  const target = editTarget ?? HAND_TARGET;
  const entryCount = countTargetEntries(situation, target);
  const exhaustedTiles = listExhaustedTiles(situation);

  function canEnterTile(tile: Tile, hasRedFive: boolean): boolean {
    if (editTarget === null)
      return !exhaustedTiles.includes(tile) || declareRon(situation, tile) !== situation;
    return addToTarget(situation, editTarget, { kind, tile, hasRedFive }) !== situation;
  }

  function enterTile(tile: Tile, hasRedFive: boolean): void {
    if (editTarget === null) tab.enterHandTile(tile);
    else draft.applyCommand(addToTarget, editTarget, { kind, tile, hasRedFive });
  }

  return (
    <View
      aria-hidden={!hasKeyboard}
      collapsable={false}
      style={[styles.keyboard, !hasKeyboard && styles.hidden]}
    >
      <TileKeyboard
        canEnterTile={canEnterTile}
        canRemove={entryCount > 0 && (editTarget !== null || tab.canRemoveHandTiles)}
        // In riichi, each press plays a whole turn.
        isRepeatable={editTarget !== null || !tab.isInRiichi || tab.view === 'incomplete'}
        onEnterTile={enterTile}
        onRemove={() => draft.applyCommand(removeFromTarget, target, entryCount - 1)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  keyboard: { paddingHorizontal: SCREEN_PADDING, paddingTop: 4 },
  hidden: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    zIndex: -1,
    opacity: 0,
    pointerEvents: 'none',
  },
});
