/** The simulation's own settlement, so that an error in the round model's cannot cancel out. */
import { fromKeys } from 'remeda';

import { isDealerSeat, type Wind, WINDS } from '@/domain/rules/seats';
import { RIICHI_STICK_POINTS } from '@/domain/situation/scores';

import type { Win } from './play-round';
import type { Player } from './player';
import type { Table } from './table';

const DRAW_PAYMENT_POINTS = 3000;

function calculateWinChange(table: Table, player: Player, { winner, discarder, score }: Win): number {
  if (player === winner) return score.totalPoints + RIICHI_STICK_POINTS * table.stickPayers.length;
  const tsumoPayer = isDealerSeat(player.seat) ? 'dealer' : 'nonDealer';
  const payment = score.payments.find(
    ({ payer }) => payer === (player === discarder ? 'discarder' : tsumoPayer),
  );
  return payment === undefined ? 0 : -payment.points;
}

function calculateDrawChange(table: Table, player: Player): number {
  const tenpaiCount = Object.values(table.players).filter(({ shanten }) => shanten === 0).length;
  const notenCount = WINDS.length - tenpaiCount;
  if (tenpaiCount === 0 || notenCount === 0) return 0;
  return DRAW_PAYMENT_POINTS / (player.shanten === 0 ? tenpaiCount : -notenCount);
}

/** Each seat's score change in a finished round. After a draw the sticks stay on the table, and are lost. */
export function settlePoints(table: Table, win: Win | null): Record<Wind, number> {
  return fromKeys(WINDS, (seat) => {
    const player = table.players[seat];
    const deposit = table.stickPayers.includes(seat) ? RIICHI_STICK_POINTS : 0;
    return (
      (win === null ? calculateDrawChange(table, player) : calculateWinChange(table, player, win)) - deposit
    );
  });
}
