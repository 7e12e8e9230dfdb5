import { firstBy } from 'remeda';

import { findAcceptedTiles, findBestDiscards } from '@/domain/shanten/analyze-counts';

import { estimateDanger } from './estimate-danger';
import { countLiveTiles, listConcealedKinds, type Player, type PlayerStatus } from './player';
import { countDrawsLeft, type Discard, listRiichiOpponents, type Table } from './table';
import { breaksYakuhaiTriplet, hasYakuhaiTriplet } from './win-rules';
import { addCount, getSequenceShapes, isSimple } from '../tiles';

/**
 * Against a riichi, an iishanten hand with fewer live accepted tiles counts as far from tenpai.
 * Chosen to match the draw and tsumo rates of human play.
 */
const MIN_PUSH_ACCEPTANCE_COUNT = 12;

function requireCandidate<Candidate>(candidate: Candidate | undefined): Candidate {
  if (candidate === undefined) throw new RangeError('player.concealedCounts has no tile to discard');
  return candidate;
}

function evaluateDiscard(player: Player, tile: number, status: PlayerStatus): Discard {
  const concealedCounts = [...player.concealedCounts];
  addCount(concealedCounts, tile, -1);
  const { shanten, acceptedTileIndexes } = findAcceptedTiles(concealedCounts, player.meldCounts);
  return { tile, status, shanten, acceptedTiles: acceptedTileIndexes };
}

/** An open hand without yakuhai has all simples as its only yaku. */
function needsAllSimples(player: Player): boolean {
  return player.callCount > 0 && !hasYakuhaiTriplet(player);
}

/** The terminals and honors of a hand that needs all simples; otherwise the discards that keep shanten. */
function listPushDiscards(player: Player): Discard[] {
  const unusableTiles = needsAllSimples(player)
    ? listConcealedKinds(player).filter((tile) => !isSimple(tile))
    : [];
  if (unusableTiles.length > 0) return unusableTiles.map((tile) => evaluateDiscard(player, tile, 'pushing'));

  const { shanten, discards } = findBestDiscards(player.concealedCounts, player.meldCounts);
  return discards.map(({ tileIndex, acceptedTileIndexes }) => ({
    tile: tileIndex,
    status: 'pushing',
    shanten,
    acceptedTiles: acceptedTileIndexes,
  }));
}

/** The live tiles that advance the hand after `discard` without losing its yaku. */
export function countAcceptance(player: Player, { acceptedTiles }: Discard): number {
  return countLiveTiles(player, needsAllSimples(player) ? acceptedTiles.filter(isSimple) : acceptedTiles);
}

function choosePushDiscard(player: Player, threats: readonly Player[]): Discard {
  const discard = firstBy(
    listPushDiscards(player),
    ({ shanten }) => shanten,
    ({ tile }) => breaksYakuhaiTriplet(player, tile),
    [(candidate) => countAcceptance(player, candidate), 'desc'],
    ({ tile }) => estimateDanger(player, threats, tile),
    // Among equal discards, honors go first and middle tiles last; a yakuhai outlasts other honors.
    ({ tile }) => getSequenceShapes(tile).length,
    ({ tile }) => player.yakuhaiTiles.includes(tile),
  );
  return requireCandidate(discard);
}

function chooseFoldDiscard(player: Player, threats: readonly Player[]): Discard {
  const safestTile = firstBy(listConcealedKinds(player), (tile) => estimateDanger(player, threats, tile));
  return evaluateDiscard(player, requireCandidate(safestTile), 'folded');
}

function isFarFromTenpai(player: Player, discard: Discard): boolean {
  if (discard.shanten === 1) return countAcceptance(player, discard) < MIN_PUSH_ACCEPTANCE_COUNT;
  return discard.shanten > 1;
}

function shouldDeclareRiichi(table: Table, player: Player, discard: Discard): boolean {
  const isClosedTenpai = player.callCount === 0 && discard.shanten === 0;
  return isClosedTenpai && countAcceptance(player, discard) > 0 && countDrawsLeft(table) > 0;
}

/** The discard of `player`, from that player's own hand and visible tiles. `drawnTile` is `null` after a call. */
export function chooseDiscard(table: Table, player: Player, drawnTile: number | null): Discard {
  const { status, shanten, acceptedTiles } = player;
  if (status === 'riichi' && drawnTile !== null) return { tile: drawnTile, status, shanten, acceptedTiles };

  const threats = listRiichiOpponents(table, player);
  if (status === 'folded') return chooseFoldDiscard(player, threats);

  const discard = choosePushDiscard(player, threats);
  if (threats.length > 0 && isFarFromTenpai(player, discard)) return chooseFoldDiscard(player, threats);
  return shouldDeclareRiichi(table, player, discard) ? { ...discard, status: 'riichi' } : discard;
}
