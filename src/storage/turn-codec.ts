import type { PlayedTurn } from '@/domain/situation/turn-history';

import { type StoredTurns, turnsSchema } from './schemas/version-2';
import { applySituationPatch, createSituationPatch } from './situation-patch';

/** Each turn's situation is stored as a patch on that of the turn before. */
export function encodeTurns(playedTurns: PlayedTurn[]): StoredTurns {
  return playedTurns.map(({ situation, discard }, index) => ({
    patch: createSituationPatch(situation, playedTurns[index - 1]?.situation),
    discard,
  }));
}

/** Returns `null` if any turn is invalid. */
export function decodeTurns(storedTurns: unknown): PlayedTurn[] | null {
  if (!turnsSchema.allows(storedTurns)) return null;

  const playedTurns: PlayedTurn[] = [];
  for (const { patch, discard } of storedTurns) {
    const situation = applySituationPatch(patch, playedTurns.at(-1)?.situation);
    if (!situation?.hand.concealedTiles.includes(discard.tile)) return null;
    playedTurns.push({ situation, discard });
  }
  return playedTurns;
}
