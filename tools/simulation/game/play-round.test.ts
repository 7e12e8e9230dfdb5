import Majiang from '@kobalab/majiang-core';
import { range, sum, times } from 'remeda';

import { WINDS } from '@/domain/rules/seats';
import { TILE_KINDS } from '@/domain/tiles/tile';

import { playRound } from './play-round';
import { dealTable } from './table';
import { createGenerator } from '../random';

const ROUND_COUNT = 200;

function expandCounts(counts) {
  return counts.flatMap((count, tile) => times(count, () => tile));
}

function countTiles(tiles) {
  return range(0, 34).map((kind) => tiles.filter((tile) => tile === kind).length);
}

function listOwnTiles(player) {
  return [...expandCounts(player.concealedCounts), ...expandCounts(player.meldCounts)];
}

/** The table after a discard of `player` has passed. */
function captureTurn(table, { player, drawnTile, discard }) {
  const players = Object.values(table.players);
  const concealedTiles = expandCounts(player.concealedCounts);
  const meldTiles = players.flatMap(({ meldCounts }) => expandCounts(meldCounts));
  return {
    player,
    drawnTile,
    discardedTile: discard.tile,
    status: player.status,
    concealedTiles,
    handSize: concealedTiles.length + sum(player.meldCounts),
    allTiles: [...table.liveWall, ...table.deadWall, ...table.discardPile, ...players.flatMap(listOwnTiles)],
    visibleTiles: [table.deadWall[0], ...table.discardPile, ...meldTiles, ...concealedTiles],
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
  return [...TILE_KINDS[tile]].reverse().join('');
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

function hasOpenYaku({ winner, winType, tile }) {
  const tiles = [...listOwnTiles(winner), ...(winType === 'ron' ? [tile] : [])].map(
    (index) => TILE_KINDS[index],
  );
  const yakuhaiKinds = ['1z', `${WINDS.indexOf(winner.seat) + 1}z`, '5z', '6z', '7z'];
  const hasYakuhai = yakuhaiKinds.some((kind) => tiles.filter((name) => name === kind).length === 3);
  return hasYakuhai || tiles.every((name) => /[2-8][mps]/.test(name));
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

    expect(collectValues(furitenRounds, ({ win }) => win.winType)).toEqual(new Set(['tsumo']));
  });

  it('keeps passed tiles until the next turn, and permanently in riichi', () => {
    expect(wonRounds.map(({ win }) => win.winner.passedTiles)).toEqual(wonRounds.map(listPassedTiles));
  });

  it('lets an open hand win only with yakuhai or all simples', () => {
    const openWins = wonRounds.map(({ win }) => win).filter(({ winner }) => winner.callCount > 0);

    expect(collectValues(openWins, hasOpenYaku)).toEqual(new Set([true]));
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
