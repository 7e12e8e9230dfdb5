import { range } from 'remeda';

import { FIRST_HONOR_INDEX, getRank, isHonor, isTerminal } from '../scoring/tile-classes';
import type { WaitShape } from '../scoring/win';
import { TILE_KINDS } from '../tiles/tile';

/** `terminal` is a wait that holds or wins on a 1 or a 9. */
export type WaitClass = 'simple' | 'terminal' | 'honor';

/** One wait that a tenpai opponent can have. A shanpon stands for one of its two pairs. */
export type PossibleWait = {
  shape: WaitShape;
  waitClass: WaitClass;
  heldIndexes: number[];
  winningIndexes: number[];
};

/** The held and winning tiles as offsets from the lowest held tile, and the ranks that tile can have. */
const SEQUENCE_PATTERNS: { shape: WaitShape; ranks: number[]; held: number[]; winning: number[] }[] = [
  { shape: 'ryanmen', ranks: [2, 3, 4, 5, 6, 7], held: [0, 1], winning: [-1, 2] },
  { shape: 'kanchan', ranks: [1, 2, 3, 4, 5, 6, 7], held: [0, 2], winning: [1] },
  { shape: 'penchan', ranks: [1], held: [0, 1], winning: [2] },
  { shape: 'penchan', ranks: [8], held: [0, 1], winning: [-1] },
];

function classifyWait(tileIndexes: number[]): WaitClass {
  if (tileIndexes.some(isHonor)) return 'honor';
  return tileIndexes.some(isTerminal) ? 'terminal' : 'simple';
}

function createWait(shape: WaitShape, heldIndexes: number[], winningIndexes: number[]): PossibleWait {
  return { shape, waitClass: classifyWait([...heldIndexes, ...winningIndexes]), heldIndexes, winningIndexes };
}

const SEQUENCE_WAITS = SEQUENCE_PATTERNS.flatMap(({ shape, ranks, held, winning }) =>
  range(0, FIRST_HONOR_INDEX)
    .filter((tileIndex) => ranks.includes(getRank(tileIndex)))
    .map((tileIndex) =>
      createWait(
        shape,
        held.map((offset) => tileIndex + offset),
        winning.map((offset) => tileIndex + offset),
      ),
    ),
);

/** 18 ryanmen, 21 kanchan, 6 penchan, 34 shanpon pairs and 34 tanki. */
export const POSSIBLE_WAITS: PossibleWait[] = [
  ...SEQUENCE_WAITS,
  ...TILE_KINDS.map((_, tileIndex) => createWait('shanpon', [tileIndex], [tileIndex])),
  ...TILE_KINDS.map((_, tileIndex) => createWait('tanki', [tileIndex], [tileIndex])),
];

export const RYANMEN_WAITS = SEQUENCE_WAITS.filter((wait) => wait.shape === 'ryanmen');
