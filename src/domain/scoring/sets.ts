import { calculateTripletFu, type TripletKind } from './fu';
import { getSingletonSet, type KindSet } from './kind-set';
import { isHonor } from './tile-classes';

/** Some of a hand's four sets. A sequence is named by its lowest tile, and a kan counts as a triplet. */
export type Sets = {
  sequences: KindSet;
  suitTriplets: KindSet;
  honorTriplets: KindSet;
  tripletCount: number;
  /** The disjoint pairs of identical concealed sequences. */
  sequencePairCount: number;
  fu: number;
};

export function createSets(): Sets {
  return { sequences: 0, suitTriplets: 0, honorTriplets: 0, tripletCount: 0, sequencePairCount: 0, fu: 0 };
}

export function addSequences(sets: Sets, lowestTileIndex: number, sequenceCount: number): void {
  sets.sequences |= getSingletonSet(lowestTileIndex);
  if (sequenceCount >= 2) sets.sequencePairCount += Math.floor(sequenceCount / 2);
}

export function addTriplet(sets: Sets, tileIndex: number, kind: TripletKind): void {
  if (isHonor(tileIndex)) sets.honorTriplets |= getSingletonSet(tileIndex);
  else sets.suitTriplets |= getSingletonSet(tileIndex);
  sets.tripletCount += 1;
  sets.fu += calculateTripletFu(kind, tileIndex);
}
