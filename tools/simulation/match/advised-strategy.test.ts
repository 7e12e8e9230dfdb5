import { clone } from 'remeda';

import { findAcceptedTiles } from '@/domain/shanten/analyze-counts';
import { createDiscards, createTable } from '@test/support/simulated-table';

import { createAdvisedStrategy } from './advised-strategy';
import { playRound } from '../game/play-round';
import { indexHand } from '../game/player';
import { dealTable, listOpponents } from '../game/table';
import { createGenerator, shuffleItems } from '../random';

/** A copy of the table before the last discard of a rule-based round, and the player who is to discard. */
function captureLastTurn(seed) {
  const table = dealTable(createGenerator(seed));
  let capture;
  playRound(table, {
    onDiscardChosen: ({ player }) => {
      capture = { table: clone(table), seat: player.seat };
    },
  });
  return { table: capture.table, player: capture.table.players[capture.seat] };
}

/** Redeals the opponents' concealed tiles, both walls and the ura dora indicator among themselves. */
function redealHiddenTiles(table, player) {
  const opponents = listOpponents(table, player);
  const areas = [
    table.liveWall,
    table.deadWall,
    table.uraDoraIndicators,
    ...opponents.map(({ hand }) => hand.concealedTiles),
  ];
  const hiddenTiles = areas.flat();
  shuffleItems(createGenerator(1), hiddenTiles);
  for (const area of areas) area.splice(0, area.length, ...hiddenTiles.splice(0, area.length));
  for (const opponent of opponents) {
    Object.assign(opponent, indexHand(opponent.hand));
    Object.assign(opponent, findAcceptedTiles(opponent.concealedCounts, opponent.meldCounts));
  }
}

function choosePlan(table, player) {
  const onPlanChosen = jest.fn();
  createAdvisedStrategy(onPlanChosen).chooseDiscard(table, player);
  return onPlanChosen.mock.lastCall[0];
}

/** South, on East's right, offers `tile` in the middle of the round. */
function offerTile(notation, tile) {
  const table = { ...createTable(notation, { discards: createDiscards(tile) }), liveWall: new Array(32) };
  return createAdvisedStrategy(jest.fn()).chooseCall(table, table.players.east, { tile, position: 'right' });
}

describe('the advised strategy', () => {
  it.each([1, 2, 3, 4, 5, 6])('gets the same advice after the hidden tiles of round %i change', (seed) => {
    const { table, player } = captureLastTurn(seed);
    const originalPlan = choosePlan(table, player);

    redealHiddenTiles(table, player);

    expect(choosePlan(table, player)).toEqual(originalPlan);
  });

  it('pons a dora dragon for tenpai', () => {
    expect(offerTile('123m456p2399s377z', '7z')).toEqual({
      kind: 'pon',
      calledTile: '7z',
      handTiles: ['7z', '7z'],
    });
  });

  it('passes a pon that leaves no yaku', () => {
    expect(offerTile('123456m78p2399s3z', '9s')).toBeNull();
  });
});
