import type { TFunction } from 'i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { getRiichiDiscardIndex, type Opponent, type OpponentDiscard } from '@/domain/situation/opponents';
import type { Hand } from '@/domain/tiles/hand';

import { joinFacts } from './plans/format-plan';
import { getTileName, Tile, TILE_HEIGHT_RATIO } from './tile';

export type PileEntry = OpponentDiscard & { isRiichi: boolean };

export function listOwnPile({ discardedTiles, calledDiscardIndexes = [] }: Hand): PileEntry[] {
  return discardedTiles.map((tile, index) => ({
    tile,
    isCalled: calledDiscardIndexes.includes(index),
    isRiichi: false,
  }));
}

export function listOpponentPile(opponent: Opponent): PileEntry[] {
  const riichiIndex = getRiichiDiscardIndex(opponent);
  return opponent.discards.map((discard, index) => ({ ...discard, isRiichi: index === riichiIndex }));
}

/** "East, Riichi tile, Called". */
export function formatPileEntry(t: TFunction, { tile, isRiichi, isCalled }: PileEntry): string {
  return joinFacts(
    [getTileName(t, tile), isRiichi && t('hand.pile.riichiTile'), isCalled && t('hand.pile.called')],
    ', ',
  );
}

type PileTileProps = PileEntry & { width: number; style?: StyleProp<ViewStyle> };

/** A discard: rotated if it is the riichi tile, and dimmed if it was called. */
export function PileTile({ tile, isRiichi, isCalled, width, style }: PileTileProps) {
  const marginHorizontal = (width * (TILE_HEIGHT_RATIO - 1)) / 2;
  return (
    <Tile
      tile={tile}
      width={width}
      isDimmed={isCalled}
      style={[isRiichi && [styles.rotated, { marginHorizontal }], style]}
    />
  );
}

const styles = StyleSheet.create({ rotated: { transform: [{ rotate: '-90deg' }] } });
