import type { OddsInputs } from './odds-inputs';

export type ZeroReason =
  'noDraws' | 'noWinningTiles' | 'noAcceptanceTiles' | 'noDrawAfterTenpai' | 'tooFewCopies' | 'tooFewDraws';

/** Why the mode's primary probability is exactly 0, or `null` if it is positive. */
export function findZeroReason(inputs: OddsInputs): ZeroReason | null {
  const { drawCount, tileCount } = inputs;
  if (drawCount === 0) return 'noDraws';

  switch (inputs.mode) {
    case 'tenpai':
      return tileCount === 0 ? 'noWinningTiles' : null;
    case 'iishanten':
      if (tileCount === 0) return 'noAcceptanceTiles';
      return drawCount === 1 ? 'noDrawAfterTenpai' : null;
    case 'target':
      if (tileCount < inputs.requiredTileCount) return 'tooFewCopies';
      return drawCount < inputs.requiredTileCount ? 'tooFewDraws' : null;
  }
}
