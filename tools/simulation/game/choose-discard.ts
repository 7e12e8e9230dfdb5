import { firstBy } from 'remeda';

import { getDoraIndex } from '@/domain/scoring/dora';
import { isSimple } from '@/domain/scoring/tile-classes';
import { findAcceptedTiles, findBestDiscards } from '@/domain/shanten/analyze-counts';
import { findRedFive, getTileIndex, getTileKind, isRedFive, type Tile } from '@/domain/tiles/tile';

import { estimateDanger } from './estimate-danger';
import { countCalls, countLiveTiles, listConcealedKinds, type Player, type PlayerStatus } from './player';
import { countDrawsLeft, type Discard, type Table } from './table';
import { breaksYakuhaiTriplet, hasYakuhaiTriplet, isYakuhai } from './yakuhai';
import { addCount, getSequenceShapes } from '../tiles';

/**
 * Against a riichi, an iishanten hand with fewer live accepted tiles counts as far from tenpai.
 * Chosen to match the draw and tsumo rates of human play.
 */
const MIN_PUSH_ACCEPTANCE_COUNT = 12;

function requireCandidate<Candidate>(candidate: Candidate | undefined): Candidate {
  if (candidate === undefined) throw new RangeError('player.hand has no tile to discard');
  return candidate;
}

/** The held copy of `tileIndex` to discard: a red five only if there is no plain one. */
function selectCopy({ hand }: Player, tileIndex: number): Tile {
  const plainTile = getTileKind(tileIndex);
  return hand.concealedTiles.includes(plainTile) ? plainTile : requireCandidate(findRedFive(plainTile));
}

export function describeDiscard(player: Player, tile: Tile, status: PlayerStatus): Discard {
  const concealedCounts = [...player.concealedCounts];
  addCount(concealedCounts, getTileIndex(tile), -1);
  return { tile, status, ...findAcceptedTiles(concealedCounts, player.meldCounts) };
}

/** An open hand without yakuhai has all simples as its only yaku. */
function needsAllSimples(player: Player): boolean {
  return countCalls(player) > 0 && !hasYakuhaiTriplet(player);
}

/** The terminals and honors of a hand that needs all simples; otherwise the discards that keep shanten. */
function listPushDiscards(player: Player): Discard[] {
  const unusableKinds = needsAllSimples(player)
    ? listConcealedKinds(player).filter((tileIndex) => !isSimple(tileIndex))
    : [];
  if (unusableKinds.length > 0) {
    return unusableKinds.map((tileIndex) => describeDiscard(player, getTileKind(tileIndex), 'pushing'));
  }

  const { shanten, discards } = findBestDiscards(player.concealedCounts, player.meldCounts);
  return discards.map(({ tileIndex, acceptedTileIndexes }) => ({
    tile: selectCopy(player, tileIndex),
    status: 'pushing',
    shanten,
    acceptedTileIndexes,
  }));
}

/** The live tiles that advance the hand after `discard` without losing its yaku. */
export function countAcceptance(player: Player, { acceptedTileIndexes }: Discard): number {
  return countLiveTiles(
    player,
    needsAllSimples(player) ? acceptedTileIndexes.filter(isSimple) : acceptedTileIndexes,
  );
}

function choosePushDiscard(table: Table, player: Player, threats: readonly Player[]): Discard {
  const doraIndexes = table.doraIndicators.map(getDoraIndex);
  const discard = firstBy(
    listPushDiscards(player),
    ({ shanten }) => shanten,
    ({ tile }) => breaksYakuhaiTriplet(player, getTileIndex(tile)),
    [(candidate) => countAcceptance(player, candidate), 'desc'],
    ({ tile }) => estimateDanger(player, threats, getTileIndex(tile)),
    // Ties keep dora first, then the tiles with the most neighbors, then yakuhai.
    ({ tile }) => isRedFive(tile) || doraIndexes.includes(getTileIndex(tile)),
    ({ tile }) => getSequenceShapes(getTileIndex(tile)).length,
    ({ tile }) => isYakuhai(player, getTileIndex(tile)),
  );
  return requireCandidate(discard);
}

function chooseFoldDiscard(player: Player, threats: readonly Player[]): Discard {
  const safestKind = firstBy(listConcealedKinds(player), (tileIndex) =>
    estimateDanger(player, threats, tileIndex),
  );
  return describeDiscard(player, selectCopy(player, requireCandidate(safestKind)), 'folded');
}

function isFarFromTenpai(player: Player, discard: Discard): boolean {
  if (discard.shanten === 1) return countAcceptance(player, discard) < MIN_PUSH_ACCEPTANCE_COUNT;
  return discard.shanten > 1;
}

function shouldDeclareRiichi(table: Table, player: Player, discard: Discard): boolean {
  const isClosedTenpai = countCalls(player) === 0 && discard.shanten === 0;
  return isClosedTenpai && countAcceptance(player, discard) > 0 && countDrawsLeft(table) > 0;
}

/** The discard of a rule-based `player` who is not in riichi and defends against `threats`. */
export function chooseDiscard(table: Table, player: Player, threats: readonly Player[]): Discard {
  if (player.status === 'folded') return chooseFoldDiscard(player, threats);

  const discard = choosePushDiscard(table, player, threats);
  if (threats.length > 0 && isFarFromTenpai(player, discard)) return chooseFoldDiscard(player, threats);
  return shouldDeclareRiichi(table, player, discard) ? { ...discard, status: 'riichi' } : discard;
}
