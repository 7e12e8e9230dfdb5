/** The main fact behind a tile's deal-in rate against one opponent. */
export type DangerReason =
  | 'theirDiscard'
  | 'passed'
  | 'suji'
  | 'halfSuji'
  | 'noChance'
  | 'oneChance'
  | 'noSuji'
  | 'liveHonor'
  | 'seenHonor'
  | 'noDiscardsEntered';
