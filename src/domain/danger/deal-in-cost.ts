/** Mean values of an opponent's win, from or between those of chienshyong/houou-statistics at 80dc535. */
import { mapValues, sumBy } from 'remeda';

import { countCalledMelds } from './opponent-facts';
import { isOpponentDealer, OPPONENT_POSITIONS, type OpponentPosition } from '../rules/seats';
import { countDoraByKind } from '../scoring/dora';
import { getRiichiDiscardIndex, type Opponent } from '../situation/opponents';
import type { Situation } from '../situation/situation';
import { getTileIndex, isRedFive, type Tile } from '../tiles/tile';

/** `currentRon` applies to the present discard, and `ron` to later ones. All exclude honba and sticks. */
type WinPoints = { currentRon: number; ron: number; tsumo: number };
export type OpponentPoints = Record<'nonDealer' | 'dealer', WinPoints>;

/** The cost of a deal-in with a dora, relative to that with another tile. */
export const DORA_DEAL_IN_FACTOR = 1.4;

/** For a riichi whose turn is unknown. From jan-nikki/mahjong-analysis at e0b87c8. */
const RIICHI_POINTS: OpponentPoints = {
  nonDealer: { currentRon: 5800, ron: 5800, tsumo: 7600 },
  dealer: { currentRon: 8300, ron: 8300, tsumo: 10900 },
};

const IPPATSU_RON_POINTS = { nonDealer: 7600, dealer: 11000 };
const AFTER_IPPATSU_RON_POINTS = { nonDealer: 5300, dealer: 7600 };

const WITHOUT_RIICHI_POINTS: OpponentPoints = {
  nonDealer: { currentRon: 4000, ron: 4000, tsumo: 4000 },
  dealer: { currentRon: 6200, ron: 6200, tsumo: 6200 },
};

/** A closed hand that shows no sign of tenpai often declares riichi before it wins. */
const UNDECLARED_POINTS: OpponentPoints = {
  nonDealer: { currentRon: 4800, ron: 4800, tsumo: 6200 },
  dealer: { currentRon: 7200, ron: 7200, tsumo: 9000 },
};

/** Factors on `WITHOUT_RIICHI_POINTS` for an open hand with 0–3 dora in its melds, and with more. */
const MELD_DORA_FACTORS = [0.91, 1.17, 1.66, 2.31];
const MAX_MELD_DORA_FACTOR = 3;

function countMeldDora({ melds }: Opponent, doraIndicators: Tile[]): number {
  const doraCounts = countDoraByKind(doraIndicators);
  return sumBy(
    melds.flatMap((meld) => meld.tiles),
    (tile) => (doraCounts[getTileIndex(tile)] ?? 0) + (isRedFive(tile) ? 1 : 0),
  );
}

/** The riichi tile is the opponent's last discard, and no passed tile shows that a turn has gone by. */
function isIppatsuTurn({ opponents, hand }: Situation, position: OpponentPosition): boolean {
  const opponent = opponents[position];
  const playersInBetweenCount = OPPONENT_POSITIONS.indexOf(position);
  const lastOwnDiscard = hand.discardedTiles.at(-1);
  return (
    getRiichiDiscardIndex(opponent) === opponent.discards.length - 1 &&
    opponent.passedTiles.length <= playersInBetweenCount &&
    !opponent.passedTiles.some((tile) => tile === lastOwnDiscard)
  );
}

function estimateRiichiPoints(situation: Situation, position: OpponentPosition): OpponentPoints {
  if (getRiichiDiscardIndex(situation.opponents[position]) === null) return RIICHI_POINTS;
  const currentRonPoints = isIppatsuTurn(situation, position) ? IPPATSU_RON_POINTS : AFTER_IPPATSU_RON_POINTS;
  return mapValues(RIICHI_POINTS, ({ tsumo }, role) => ({
    currentRon: currentRonPoints[role],
    ron: AFTER_IPPATSU_RON_POINTS[role],
    tsumo,
  }));
}

/** The mean points of the opponent's win, as a non-dealer and as the dealer. */
export function estimateOpponentPoints(situation: Situation, position: OpponentPosition): OpponentPoints {
  const opponent = situation.opponents[position];
  if (opponent.state === 'riichi') return estimateRiichiPoints(situation, position);
  if (countCalledMelds(opponent) === 0)
    return opponent.state === 'suspected' ? WITHOUT_RIICHI_POINTS : UNDECLARED_POINTS;

  const factor =
    MELD_DORA_FACTORS[countMeldDora(opponent, situation.round.doraIndicators)] ?? MAX_MELD_DORA_FACTOR;
  return mapValues(WITHOUT_RIICHI_POINTS, (winPoints) =>
    mapValues(winPoints, (points) => Math.round(points * factor)),
  );
}

/** The mean cost of a deal-in. With an unknown seat, any opponent may be the dealer. */
export function estimateDealInCost(
  situation: Situation,
  position: OpponentPosition,
  timing: 'currentRon' | 'ron' = 'currentRon',
): number {
  const { nonDealer, dealer } = estimateOpponentPoints(situation, position);
  if (situation.seat === null) return (dealer[timing] + 2 * nonDealer[timing]) / OPPONENT_POSITIONS.length;
  return isOpponentDealer(situation.seat, position) ? dealer[timing] : nonDealer[timing];
}
