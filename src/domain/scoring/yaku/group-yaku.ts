/** The yaku that a hand's pairs and sets decide, whatever the winning tile. */
import { addYaku, createYakuAccumulator, type YakuAccumulator } from './yaku-han';
import { getTileSuit, TILE_KINDS, type Suit } from '../../tiles/tile';
import type { Arrangement } from '../arrangements';
import {
  createKindSet,
  DRAGONS,
  hasAll,
  hasAny,
  hasOnly,
  hasRankInEverySuit,
  type KindSet,
} from '../kind-set';
import type { ScoringContext } from '../scoring-context';

/** An arrangement together with the melds. `suitKinds` and `honorKinds` are those of the pairs and triplets. */
type Groups = Record<'sequences' | 'suitKinds' | 'honorKinds' | 'honorTriplets', KindSet>;

function createSuitSet(suit: Suit): KindSet {
  return createKindSet(...TILE_KINDS.filter((tile) => getTileSuit(tile) === suit));
}

const MAN = createSuitSet('m');
const PIN = createSuitSet('p');
const SOU = createSuitSet('s');
const TERMINALS = createKindSet('1m', '9m', '1p', '9p', '1s', '9s');
const GREEN_SOU = createKindSet('2s', '3s', '4s', '6s', '8s');

const TERMINAL_SEQUENCES = createKindSet('1m', '7m', '1p', '7p', '1s', '7s');
const GREEN_SEQUENCE = createKindSet('2s');
const MAN_STRAIGHT = createKindSet('1m', '4m', '7m');
const PIN_STRAIGHT = createKindSet('1p', '4p', '7p');
const SOU_STRAIGHT = createKindSet('1s', '4s', '7s');

const WINDS = createKindSet('1z', '2z', '3z', '4z');
const WHITE_DRAGON = createKindSet('5z');
const GREEN_DRAGON = createKindSet('6z');
const RED_DRAGON = createKindSet('7z');

const NINE_GATES_COUNTS = [3, 1, 1, 1, 1, 1, 1, 1, 3];

function isAllSimples({ sequences, suitKinds, honorKinds }: Groups): boolean {
  return honorKinds === 0 && !hasAny(suitKinds, TERMINALS) && !hasAny(sequences, TERMINAL_SEQUENCES);
}

/** Every group has a terminal or an honor. */
function isOutsideHand({ sequences, suitKinds }: Groups): boolean {
  return hasOnly(suitKinds, TERMINALS) && hasOnly(sequences, TERMINAL_SEQUENCES);
}

/** The suit tiles are of exactly one suit. */
function isFlush({ sequences, suitKinds }: Groups): boolean {
  const suitGroups = sequences | suitKinds;
  return (
    suitGroups !== 0 && (hasOnly(suitGroups, MAN) || hasOnly(suitGroups, PIN) || hasOnly(suitGroups, SOU))
  );
}

function isAllGreen({ sequences, suitKinds, honorKinds }: Groups): boolean {
  return (
    hasOnly(suitKinds, GREEN_SOU) && hasOnly(sequences, GREEN_SEQUENCE) && hasOnly(honorKinds, GREEN_DRAGON)
  );
}

/** The concealed tiles include 1112345678999 of their lowest suit. */
function hasNineGates(concealedCounts: readonly number[]): boolean {
  const firstIndex = concealedCounts.findIndex(Boolean);
  return NINE_GATES_COUNTS.every((count, offset) => (concealedCounts[firstIndex + offset] ?? 0) >= count);
}

function addHonorTripletYaku(
  found: YakuAccumulator,
  { honorTriplets, honorKinds }: Groups,
  context: ScoringContext,
): void {
  if (hasAny(honorTriplets, WHITE_DRAGON)) addYaku(found, 'whiteDragon');
  if (hasAny(honorTriplets, GREEN_DRAGON)) addYaku(found, 'greenDragon');
  if (hasAny(honorTriplets, RED_DRAGON)) addYaku(found, 'redDragon');
  if (hasAny(honorTriplets, context.roundWind)) addYaku(found, 'roundWind');
  if (hasAny(honorTriplets, context.seatWind)) addYaku(found, 'seatWind');
  if (hasAll(honorKinds, DRAGONS))
    addYaku(found, hasAll(honorTriplets, DRAGONS) ? 'daisangen' : 'shousangen');
  if (hasAll(honorKinds, WINDS)) addYaku(found, hasAll(honorTriplets, WINDS) ? 'daisuushii' : 'shousuushii');
}

function addThreeSequenceYaku(found: YakuAccumulator, { sequences }: Groups): void {
  if (hasRankInEverySuit(sequences)) addYaku(found, 'sanshokuDoujun');
  if (hasAll(sequences, MAN_STRAIGHT) || hasAll(sequences, PIN_STRAIGHT) || hasAll(sequences, SOU_STRAIGHT)) {
    addYaku(found, 'ittsu');
  }
}

function addThreeTripletYaku(found: YakuAccumulator, { sets }: Arrangement, { melds }: ScoringContext): void {
  if (hasRankInEverySuit(sets.suitTriplets | melds.sets.suitTriplets)) addYaku(found, 'sanshokuDoukou');
  if (sets.tripletCount + melds.sets.tripletCount === 4) addYaku(found, 'toitoi');
  if (melds.kanCount === 3) addYaku(found, 'sankantsu');
  if (melds.kanCount === 4) addYaku(found, 'suukantsu');
}

function addOutsideHandYaku(found: YakuAccumulator, { sequences, suitKinds, honorKinds }: Groups): void {
  if (sequences !== 0) addYaku(found, honorKinds === 0 ? 'junchan' : 'chanta');
  else if (suitKinds === 0) addYaku(found, 'tsuuiisou');
  else addYaku(found, honorKinds === 0 ? 'chinroutou' : 'honroutou');
}

function addFlushYaku(found: YakuAccumulator, groups: Groups, concealedCounts: readonly number[]): void {
  const isFullFlush = groups.honorKinds === 0;
  addYaku(found, isFullFlush ? 'chinitsu' : 'honitsu');
  if (isAllGreen(groups)) addYaku(found, 'ryuuiisou');
  if (isFullFlush && hasNineGates(concealedCounts)) addYaku(found, 'chuurenPoutou');
}

export function findGroupYaku(
  arrangement: Arrangement,
  concealedCounts: readonly number[],
  context: ScoringContext,
): YakuAccumulator {
  const { form, sets } = arrangement;
  const found = createYakuAccumulator(context.isOpen);
  if (form === 'thirteenOrphans') {
    addYaku(found, 'kokushiMusou');
    return found;
  }

  const meldSets = context.melds.sets;
  const tripletCount = sets.tripletCount + meldSets.tripletCount;
  const honorTriplets = sets.honorTriplets | meldSets.honorTriplets;
  const groups = {
    sequences: sets.sequences | meldSets.sequences,
    suitKinds: arrangement.suitPairs | sets.suitTriplets | meldSets.suitTriplets,
    honorKinds: arrangement.honorPairs | honorTriplets,
    honorTriplets,
  };

  if (isAllSimples(groups) && (!context.isOpen || context.rules.allowsOpenTanyao)) addYaku(found, 'tanyao');
  if (honorTriplets !== 0) addHonorTripletYaku(found, groups, context);
  if (form === 'sevenPairs') addYaku(found, 'chiitoitsu');
  if (sets.sequencePairCount > 0) addYaku(found, sets.sequencePairCount === 2 ? 'ryanpeikou' : 'iipeikou');
  if (tripletCount <= 1) addThreeSequenceYaku(found, groups);
  if (tripletCount >= 3) addThreeTripletYaku(found, arrangement, context);
  if (isOutsideHand(groups)) addOutsideHandYaku(found, groups);
  if (isFlush(groups)) addFlushYaku(found, groups, concealedCounts);
  return found;
}
