import { DEFAULT_INPUTS, type SituationInputs } from '@/domain/situation/situation-inputs';

import { createCalls } from '../../create-calls';

const OVERRIDES_BY_NAME: Record<string, Partial<SituationInputs>> = {
  'Tenpai, all Normal': { discardCount: 10, winningTileCount: 4 },
  'Tenpai, dealer, starting hand': { seat: 'east', discardCount: 0, winningTileCount: 8 },
  'Tenpai, 13.5 released tiles': { discardCount: 2, winningTileCount: 2 },
  'Tenpai, one riichi': { discardCount: 9, winningTileCount: 6, opponents: ['riichi', 'normal', 'normal'] },
  'Tenpai, three riichi, last draw': { discardCount: 16, opponents: ['riichi', 'riichi', 'riichi'] },
  'Tenpai, all Folded, skipped turn': {
    discardCount: 7,
    winningTileCount: 3,
    calls: createCalls(['skippedTurn']),
    opponents: ['folded', 'folded', 'folded'],
  },
  'Tenpai, mixed states, two kans': {
    seat: 'south',
    discardCount: 8,
    winningTileCount: 7,
    calls: createCalls(['ownKan', 'opponentKan']),
    opponents: ['folded', 'suspected', 'riichi'],
  },
  'Tenpai, tsumo only, manual unseen': {
    discardCount: 11,
    winningTileCount: 5,
    unseenOverride: 60,
    isTsumoOnly: true,
    opponents: ['suspected', 'suspected', 'normal'],
  },
  'Iishanten, narrow': { mode: 'iishanten', discardCount: 3, acceptanceTileCount: 8 },
  'Iishanten, wide, extra turn': {
    mode: 'iishanten',
    discardCount: 13,
    acceptanceTileCount: 24,
    calls: createCalls(['extraTurn']),
  },
  'Iishanten, North, three kans': {
    mode: 'iishanten',
    seat: 'north',
    discardCount: 9,
    acceptanceTileCount: 12,
    calls: createCalls(['opponentKan', 'opponentKan', 'opponentKan']),
  },
  'Target, 1 of 2': { mode: 'target', discardCount: 6, targetTileCount: 2, requiredTileCount: 1 },
  'Target, 2 of 7, skipped turns': {
    mode: 'target',
    discardCount: 4,
    targetTileCount: 7,
    requiredTileCount: 2,
    calls: createCalls(['skippedTurn', 'skippedTurn']),
  },
  'Target, 4 of 27, dealer': {
    mode: 'target',
    seat: 'east',
    discardCount: 1,
    targetTileCount: 27,
    requiredTileCount: 4,
  },
};

export const FORMULA_SITUATIONS = Object.entries(OVERRIDES_BY_NAME).map(([name, overrides]) => ({
  name,
  inputs: { ...DEFAULT_INPUTS, ...overrides },
}));
