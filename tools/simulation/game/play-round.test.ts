import Majiang from '@kobalab/majiang-core';
import { countBy, times } from 'remeda';

import { WINDS } from '@/domain/rules/seats';
import { TILE_KINDS } from '@/domain/tiles/tile';

import { playRound } from './play-round';
import { dealTable } from './table';
import { createGenerator } from '../random';

const ROUND_COUNT = 200;

function expandCounts(counts) {
  return counts.flatMap((count, tileIndex) => times(count, () => TILE_KINDS[tileIndex]));
}

function removeRed(tile) {
  return tile.replace('0', '5');
}

function countTiles(tiles) {
  const counts = countBy(tiles, removeRed);
  return TILE_KINDS.map((kind) => counts[kind]);
}

function listMeldTiles({ hand }) {
  return hand.melds.flatMap((meld) => meld.tiles);
}

function listOwnTiles(player) {
  return [...player.hand.concealedTiles, ...listMeldTiles(player)];
}

/** The table after a discard of `player` has passed. */
function captureTurn(table, { player, drawnTile, discard }) {
  const players = Object.values(table.players);
  const { concealedTiles } = player.hand;
  const pile = players
    .flatMap(({ discards }) => discards.filter(({ isCalled }) => !isCalled))
    .map(({ tile }) => tile);
  const wallTiles = [
    ...table.liveWall,
    ...table.deadWall,
    ...table.doraIndicators,
    ...table.uraDoraIndicators,
  ];
  return {
    player,
    drawnTile,
    discardedTile: discard.tile,
    status: player.status,
    concealedTiles,
    handSize: listOwnTiles(player).length,
    allTiles: [...wallTiles, ...pile, ...players.flatMap(listOwnTiles)],
    visibleTiles: [...table.doraIndicators, ...pile, ...players.flatMap(listMeldTiles), ...concealedTiles],
    unseenTiles: expandCounts(player.unseenCounts),
  };
}

function playRounds(seed, roundCount) {
  const generator = createGenerator(seed);
  return times(roundCount, () => {
    const table = dealTable(generator);
    const turns = [];
    const win = playRound(table, { onDiscardPassed: (turn) => turns.push(captureTurn(table, turn)) });
    return { table, turns, win };
  });
}

/** majiang-core, the independent rule implementation, writes the suit before the rank. */
function convertToPeerTile(tile) {
  return [...removeRed(tile)].reverse().join('');
}

/** The wait according to majiang-core. The melds only have to be counted, so any set stands for them. */
function findPeerWait(concealedTiles) {
  const meldCount = (13 - concealedTiles.length) / 3;
  const notation = concealedTiles.map(convertToPeerTile).join('') + ',m1-23'.repeat(meldCount);
  const hand = Majiang.Shoupai.fromString(notation);
  return Majiang.Util.xiangting(hand) === 0 ? Majiang.Util.tingpai(hand) : [];
}

function findWinnerWait({ turns, win }) {
  return findPeerWait(turns.findLast((turn) => turn.player === win.winner).concealedTiles);
}

/** The opponents' discards since the winner's riichi or, without one, since the winner's last turn. */
function listPassedTiles({ turns, win }) {
  const ownTurns = turns.filter((turn) => turn.player === win.winner);
  const startTurn = ownTurns.find((turn) => turn.status === 'riichi') ?? ownTurns.at(-1);
  return turns
    .slice(turns.indexOf(startTurn))
    .filter((turn) => turn.player !== win.winner)
    .map((turn) => turn.discardedTile);
}

function isWinnerFuriten(round) {
  const wait = findWinnerWait(round);
  const ownTurns = round.turns.filter((turn) => turn.player === round.win.winner);
  const furitenTiles = [...ownTurns.map((turn) => turn.discardedTile), ...listPassedTiles(round)];
  return furitenTiles.some((tile) => wait.includes(convertToPeerTile(tile)));
}

/** The turns of each riichi player, starting with the declaration. */
function listRiichiTurns({ turns }) {
  return WINDS.map((seat) =>
    turns.filter((turn) => turn.player.seat === seat && turn.status === 'riichi'),
  ).filter((riichiTurns) => riichiTurns.length > 0);
}

/** The distinct results of `getValue`. An empty `items` gives an empty set, so it cannot pass a test. */
function collectValues(items, getValue) {
  return new Set(items.flatMap(getValue));
}

describe('playRound', () => {
  const rounds = playRounds(1, ROUND_COUNT);
  const turns = rounds.flatMap((round) => round.turns);
  const wonRounds = rounds.filter((round) => round.win !== null);

  it('accounts for all 136 tiles after every turn', () => {
    expect(collectValues(turns, (turn) => countTiles(turn.allTiles))).toEqual(new Set([4]));
  });

  it('leaves 13 tiles in the hand after every turn', () => {
    expect(collectValues(turns, (turn) => turn.handSize)).toEqual(new Set([13]));
  });

  it('counts as unseen exactly the tiles that a player cannot see', () => {
    const copyCounts = collectValues(turns, (turn) =>
      countTiles([...turn.visibleTiles, ...turn.unseenTiles]),
    );

    expect(copyCounts).toEqual(new Set([4]));
  });

  it('ends in a draw only when the wall is empty', () => {
    const drawnRounds = rounds.filter((round) => round.win === null);

    expect(collectValues(drawnRounds, ({ table }) => table.liveWall.length)).toEqual(new Set([0]));
  });

  it("awards a win only on a tile of the winner's wait", () => {
    const isComplete = (round) => findWinnerWait(round).includes(convertToPeerTile(round.win.tile));

    expect(collectValues(wonRounds, isComplete)).toEqual(new Set([true]));
  });

  it('lets a furiten player win by tsumo but never by ron', () => {
    const furitenRounds = wonRounds.filter(isWinnerFuriten);

    expect(collectValues(furitenRounds, ({ win }) => win.discarder)).toEqual(new Set([null]));
  });

  it('keeps passed tiles until the next turn, and permanently in riichi', () => {
    expect(wonRounds.map(({ win }) => win.winner.passedTiles)).toEqual(wonRounds.map(listPassedTiles));
  });

  it('discards only drawn tiles after a riichi', () => {
    const laterTurns = rounds.flatMap(listRiichiTurns).flatMap((riichiTurns) => riichiTurns.slice(1));

    expect(collectValues(laterTurns, (turn) => turn.discardedTile === turn.drawnTile)).toEqual(
      new Set([true]),
    );
  });

  it('plays the same round for the same seed', () => {
    expect(playRounds(1, 1)[0].table).toEqual(rounds[0].table);
  });

  it('plays another round for another seed', () => {
    expect(playRounds(2, 1)[0].table).not.toEqual(rounds[0].table);
  });
});
