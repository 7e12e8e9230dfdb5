import { sumBy } from 'remeda';

import type { Candidate } from './candidates';
import type { HandSearch } from './hand-search';
import type { HandState } from './hand-state';
import { createAverageRisk } from '../../round-model/discard-risk';
import type { HandNode } from '../../round-model/hand-graph';
import { OPEN_HAND_DRAW_FACTOR } from '../../round-model/model-constants';
import { createWinChances } from '../../round-model/win-chances';
import { createWinValue } from '../../round-model/win-value';
import type { WinType } from '../../scoring/hand-score';

/** The live accepted tiles at tenpai, one-shanten and so on, chosen to agree with searched hands. */
const TYPICAL_ACCEPTANCES = [5.5, 16, 26, 40, 56, 70];

/** Assumed: the han of a typical ron without dora and value honors, a riichi and its bonuses included. */
const TYPICAL_HAN = { closed: 2.3, open: 1 };
const TYPICAL_FU = 30;

/** Assumed: the mean han that 0–4 held copies of a dora, or of a value honor, add to the final hand. */
const DORA_HAN_BY_COPY_COUNT = [0, 0.6, 1.9, 3, 3.5];
const VALUE_HONOR_HAN_BY_COPY_COUNT = [0, 0.03, 0.5, 1, 1];
const RED_FIVE_HAN = 0.8;

function estimateHan(search: HandSearch, state: HandState): number {
  const countHeld = (tileIndex: number) =>
    (state.concealedCounts[tileIndex] ?? 0) + (search.meldCounts[tileIndex] ?? 0);
  return (
    TYPICAL_HAN[search.isOpen ? 'open' : 'closed'] +
    sumBy(
      search.doraCounts,
      (doraCount, tileIndex) => doraCount * (DORA_HAN_BY_COPY_COUNT[countHeld(tileIndex)] ?? 0),
    ) +
    sumBy(search.valueHonorIndexes, (tileIndex) => VALUE_HONOR_HAN_BY_COPY_COUNT[countHeld(tileIndex)] ?? 0) +
    (search.rules.hasRedFives ? RED_FIVE_HAN * state.redFiveIndexes.length : 0)
  );
}

function createTypicalTenpaiNode({ model, isOpen, liveShare }: HandSearch, meanHan: number): HandNode {
  const isRiichi = !isOpen && model.inputs.isRiichiAllowed;
  const valueWin = (winType: WinType) =>
    createWinValue(model, {
      han: Math.floor(meanHan) + Number(winType === 'tsumo' && !isOpen),
      fu: TYPICAL_FU,
      winType,
      isRiichi,
      bonusHanProbabilities: [1 - (meanHan % 1), meanHan % 1],
    });
  const wait = {
    tileClass: 'unknown' as const,
    liveCount: (TYPICAL_ACCEPTANCES[0] ?? 0) * liveShare,
    isTwoSided: false,
    isSuji: false,
    hasVisibleCopy: false,
    isDora: false,
    ron: valueWin('ron'),
    tsumo: valueWin('tsumo'),
  };
  return { isRiichi, wins: createWinChances(model, [wait], { isRiichi }), draws: [] };
}

/** A hand too far from tenpai to search: its own accepted tiles lead to a chain of typical hands. */
export function createDistantNode(
  search: HandSearch,
  { state, shanten, liveTileCount }: Candidate,
): HandNode {
  const risk = createAverageRisk(search.model);
  const copyFactor = search.liveShare * (search.isOpen ? OPEN_HAND_DRAW_FACTOR : 1);
  let node = createTypicalTenpaiNode(search, estimateHan(search, state));
  for (let nodeShanten = 1; nodeShanten <= shanten; nodeShanten += 1) {
    const tileCount =
      nodeShanten === shanten ? liveTileCount : (TYPICAL_ACCEPTANCES[nodeShanten] ?? liveTileCount);
    node = {
      isRiichi: false,
      wins: null,
      draws: [{ copyCount: Math.min(tileCount, liveTileCount) * copyFactor, options: [{ node, risk }] }],
    };
  }
  return node;
}
