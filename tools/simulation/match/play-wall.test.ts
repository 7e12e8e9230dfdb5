import { playSeat } from './play-wall';
import { NEVER_FOLD_STRATEGY, RULE_BASED_STRATEGY } from '../game/strategy';

/** The seat and the tiles with which `strategy` makes its first discard. */
function captureFirstTurn(wallId, strategy = RULE_BASED_STRATEGY) {
  const turns = [];
  playSeat(wallId, {
    ...strategy,
    chooseDiscard: (table, player) => {
      turns.push({ seat: player.seat, tiles: player.hand.concealedTiles });
      return strategy.chooseDiscard(table, player);
    },
  });
  return turns[0];
}

describe('playSeat', () => {
  const wallId = { seed: 1, wallIndex: 0 };

  it('rotates the seat from wall to wall', () => {
    const seats = [0, 1, 2, 3, 4].map((wallIndex) => captureFirstTurn({ seed: 1, wallIndex }).seat);

    expect(seats).toEqual(['east', 'south', 'west', 'north', 'east']);
  });

  it('deals the same wall to each strategy', () => {
    expect(captureFirstTurn(wallId, NEVER_FOLD_STRATEGY)).toEqual(captureFirstTurn(wallId));
  });

  it.each([{ seed: 2 }, { wallIndex: 4 }])('deals another wall for %j', (change) => {
    expect(captureFirstTurn({ ...wallId, ...change }).tiles).not.toEqual(captureFirstTurn(wallId).tiles);
  });
});
