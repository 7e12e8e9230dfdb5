import { addOpponentDiscard, setOpponentState } from '@/domain/situation/commands/opponents';
import { discardTile, drawTile } from '@/domain/situation/commands/turns';

import { parseTable } from './create-situation';

/** The eighth discard is a red dora against Left's riichi. The player declares riichi with the ninth. */
const TURNS = [
  { leftDiscard: '4z', draw: '7m', discard: '9p' },
  { leftDiscard: '9m', draw: '5p', discard: '3z' },
  { leftDiscard: '1s', draw: '2z', discard: '1m' },
  { leftDiscard: '6z', draw: '4s', discard: '7z' },
  { leftDiscard: '2m', draw: '1p', discard: '9s' },
  { leftDiscard: '9s', draw: '5s', discard: '2z' },
  { leftDiscard: '7p', draw: '0s', discard: '1p' },
  { leftDiscard: '1z', leftState: 'riichi', draw: '7p', discard: '0s' },
  { leftDiscard: '8s', draw: '8m', discard: '7p', declaresRiichi: true },
  { leftDiscard: '9p', draw: '5z', discard: '5z' },
];

/** The first `turnCount` of ten turns, as `{ situation, playedTurns }`. */
export function playSampleRound(turnCount) {
  let situation = parseTable('12346m39p2359s37z; round E2; seat W; turn 0; indicators 4s');
  const playedTurns = [];
  for (const { leftDiscard, leftState, draw, discard, declaresRiichi = false } of TURNS.slice(0, turnCount)) {
    situation = addOpponentDiscard(situation, 'left', leftDiscard);
    if (leftState) situation = setOpponentState(situation, 'left', leftState);
    const turn = { situation: drawTile(situation, draw), discard: { tile: discard, declaresRiichi } };
    playedTurns.push(turn);
    situation = discardTile(turn.situation, turn.discard);
  }
  return { situation, playedTurns };
}
