export const GAME_LENGTHS = ['east', 'eastSouth'] as const;
export const GAME_ENDINGS = ['online', 'tournament'] as const;

export type RankPoints = [first: number, second: number, third: number, fourth: number];

export type GameRules = {
  length: (typeof GAME_LENGTHS)[number];
  ending: (typeof GAME_ENDINGS)[number];
  /** The wall has one red five of each suit. */
  hasRedFives: boolean;
  allowsOpenTanyao: boolean;
  rankPoints: RankPoints;
  /** The final score divided by 1,000 is added to the rank points. */
  isScoreCounted: boolean;
};

export const DEFAULT_GAME_RULES: GameRules = {
  length: 'eastSouth',
  ending: 'online',
  hasRedFives: true,
  allowsOpenTanyao: true,
  rankPoints: [15, 5, -5, -15],
  isScoreCounted: false,
};
