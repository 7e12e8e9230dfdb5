import { listTiles } from './hand-notation';
import { createPlayer } from '../../tools/simulation/game/player';

export function createDiscards(notation) {
  return listTiles(notation).map((tile) => ({ tile, isCalled: false }));
}

/**
 * A simulated table with `notation` as East's hand, three opponents far from tenpai, and `southOverrides`
 * applied to South. The dora and the ura dora are the red dragon.
 */
export function createTable(notation, southOverrides = {}) {
  return {
    players: {
      east: createPlayer('east', listTiles(notation)),
      south: { ...createPlayer('south', listTiles('147m258p369s1234z')), ...southOverrides },
      west: createPlayer('west', listTiles('258m369p258s1234z')),
      north: createPlayer('north', listTiles('369m147p258s1234z')),
    },
    liveWall: listTiles('7777s'),
    doraIndicators: ['6z'],
    uraDoraIndicators: ['6z'],
    deadWall: [],
    stickPayers: [],
  };
}

/** East is tenpai on 1 and 4 sou with pinfu, and the live wall gives `drawNotation` in order. */
export function createScriptedTable(drawNotation, overrides = {}) {
  return { ...createTable('123456m789p2399s'), liveWall: listTiles(drawNotation).reverse(), ...overrides };
}
