import type { CompleteHand, HandPart, HandProduct } from './complete-hand';
import { TILE_KINDS } from '../tiles/tile';

/** A discard that keeps the best shanten, and the draws that then lower it, in `tileIndex` order. */
export type Discard = { tileIndex: number; acceptedTileIndexes: number[] };

/** A set of tile kinds: `true` at the `tileIndex` of each member. */
type TileSet = boolean[];

const EMPTY_TILE_SET: TileSet = TILE_KINDS.map(() => false);

function addTiles(tileSet: TileSet, tiles: number[]): void {
  for (let index = 0; index < tiles.length; index += 1) tileSet[tiles[index] ?? 0] = true;
}

function listTiles(tileSet: TileSet): number[] {
  const tiles: number[] = [];
  for (let tileIndex = 0; tileIndex < tileSet.length; tileIndex += 1) {
    if (tileSet[tileIndex]) tiles.push(tileIndex);
  }
  return tiles;
}

function appendNewTiles(list: number[], tiles: number[]): void {
  for (let index = 0; index < tiles.length; index += 1) {
    const tileIndex = tiles[index] ?? 0;
    if (!list.includes(tileIndex)) list.push(tileIndex);
  }
}

/** The kinds that are missing from, and those that are unused by, any complete hand of `part`. */
function mergeHands(part: HandPart): CompleteHand {
  const union: CompleteHand = { missingTiles: [], unusedTiles: [] };
  for (const completeHand of part) {
    appendNewTiles(union.missingTiles, completeHand.missingTiles);
    appendNewTiles(union.unusedTiles, completeHand.unusedTiles);
  }
  return union;
}

/** The draws that lower the shanten of a 3n + 1 hand whose nearest complete hands are `products`. */
export function listAcceptedTiles(products: HandProduct[]): number[] {
  const acceptedTiles = EMPTY_TILE_SET.slice();
  for (const part of new Set(products.flat())) {
    for (const completeHand of part) addTiles(acceptedTiles, completeHand.missingTiles);
  }
  return listTiles(acceptedTiles);
}

/** The best discards of a 3n + 2 hand whose nearest complete hands are `products`, in `tileIndex` order. */
export function listDiscards(products: HandProduct[]): Discard[] {
  const acceptedTilesByDiscard = new Array<TileSet | null>(TILE_KINDS.length).fill(null);
  const unionsByPart = new Map<HandPart, CompleteHand>();

  function acceptTiles(unusedTiles: number[], missingTiles: number[]): void {
    for (let index = 0; index < unusedTiles.length; index += 1) {
      addTiles((acceptedTilesByDiscard[unusedTiles[index] ?? 0] ??= EMPTY_TILE_SET.slice()), missingTiles);
    }
  }

  /** Within a part, a discard and a draw must belong to the same complete hand. Products share their parts. */
  function visitPart(part: HandPart): CompleteHand {
    for (const completeHand of part) acceptTiles(completeHand.unusedTiles, completeHand.missingTiles);
    const union = mergeHands(part);
    unionsByPart.set(part, union);
    return union;
  }

  for (const product of products) {
    const unions = product.map((part) => unionsByPart.get(part) ?? visitPart(part));
    // The parts are independent, so any discard from one combines with any draw for another.
    for (const discardUnion of unions) {
      if (discardUnion.unusedTiles.length === 0) continue;
      for (const drawUnion of unions) {
        if (drawUnion !== discardUnion) acceptTiles(discardUnion.unusedTiles, drawUnion.missingTiles);
      }
    }
  }

  const discards: Discard[] = [];
  acceptedTilesByDiscard.forEach((tileSet, tileIndex) => {
    if (tileSet !== null) discards.push({ tileIndex, acceptedTileIndexes: listTiles(tileSet) });
  });
  return discards;
}
