import * as fc from 'fast-check';
import { fromKeys } from 'remeda';

import { OPPONENT_POSITIONS, TABLE_POSITIONS, WINDS } from '@/domain/rules/seats';
import { CALL_KINDS } from '@/domain/situation/calls';
import * as calculator from '@/domain/situation/commands/calculator';
import * as handEdits from '@/domain/situation/commands/hand-edits';
import * as opponents from '@/domain/situation/commands/opponents';
import * as round from '@/domain/situation/commands/round';
import * as turns from '@/domain/situation/commands/turns';
import { HAND_STATUSES } from '@/domain/situation/hand-assumptions';
import { listLegalCalls, listOwnKans } from '@/domain/situation/legal-calls';
import { listLegalDiscards } from '@/domain/situation/legal-discards';
import { MODES } from '@/domain/situation/manual-counts';
import { OPPONENT_STATES } from '@/domain/situation/opponents';
import { DEFAULT_SITUATION } from '@/domain/situation/situation';
import { MELD_KINDS } from '@/domain/tiles/hand';
import { ALL_TILES } from '@/domain/tiles/tile';

import { createHand } from './hand-notation';

const HAND_TEXTS = [
  '234678m357p23455s',
  '1112340567999m',
  '2222m055p3457s777z',
  '234m46p22s1z',
  '34m55567p1z [111z] (9999s)',
  '123m',
];

const tile = fc.constantFrom(...ALL_TILES);
const position = fc.constantFrom(...OPPONENT_POSITIONS);
const wind = fc.constantFrom(...WINDS);
const mode = fc.constantFrom(...MODES);
const tileArea = fc.constantFrom('concealedTiles', 'discardedTiles', 'seenTiles');
const meld = fc.record({ kind: fc.constantFrom(...MELD_KINDS), tile, hasRedFive: fc.boolean() });
const hand = fc.constantFrom(...HAND_TEXTS).map((text) => createHand(text));
const call = fc.record({
  id: fc.uuid(),
  kind: fc.constantFrom(...CALL_KINDS),
  createdAt: fc.constant('2027-01-08T12:00:00.000Z'),
});
// These ranges include invalid values.
const index = fc.integer({ min: -1, max: 5 });
const smallCount = fc.integer({ min: -1, max: 22 });
const largeCount = fc.integer({ min: -1, max: 125 });
const score = fc.integer({ min: -50, max: 500 }).map((value) => value * 100);

const selectItem = (items, seed) => items[seed % items.length];

function discardLegalTile(situation, seed, declaresRiichi) {
  const legalTile = selectItem(listLegalDiscards(situation), seed);
  return legalTile ? turns.discardTile(situation, { tile: legalTile, declaresRiichi }) : situation;
}

function makeLegalCall(situation, seed) {
  const legalCall = selectItem(listLegalCalls(situation), seed);
  return legalCall ? turns.makeCall(situation, legalCall, selectItem(legalCall.positions, seed)) : situation;
}

function declareLegalKan(situation, seed) {
  const kan = selectItem(listOwnKans(situation), seed);
  return kan ? turns.declareKan(situation, kan) : situation;
}

function removeEnteredCall(situation, seed) {
  return calculator.removeCall(situation, selectItem(situation.calls, seed)?.id);
}

/** Each row is a relative frequency, a command and the arbitraries of its arguments. */
const COMMAND_TABLE = [
  [1, calculator.setMode, mode],
  [1, calculator.setTileCount, mode, largeCount],
  [1, calculator.setUnseenOverride, fc.option(largeCount)],
  [2, calculator.setDiscardCount, smallCount],
  [1, calculator.setSeat, fc.option(wind)],
  [1, calculator.markDealer, position],
  [2, calculator.addCall, call],
  [1, removeEnteredCall, fc.nat()],
  [1, calculator.setAssumptions, fc.record({ han: smallCount, isFuriten: fc.boolean() })],
  [1, calculator.setHandStatus, fc.constantFrom(...HAND_STATUSES)],
  [1, handEdits.linkHand],
  [1, handEdits.selectPlan, fc.record({ action: fc.constant('dama'), discardTile: tile })],
  [4, handEdits.addHandTile, tileArea, tile],
  [1, handEdits.addHandMeld, meld],
  [2, handEdits.removeFromHand, fc.oneof(tileArea, fc.constant('melds')), index],
  [1, handEdits.toggleOwnDiscardCalled, index],
  [6, handEdits.replaceHand, hand],
  [1, handEdits.clearOtherTiles],
  [1, handEdits.clearTiles],
  [8, turns.drawTile, tile],
  [12, discardLegalTile, fc.nat(), fc.boolean()],
  [6, makeLegalCall, fc.nat()],
  [6, declareLegalKan, fc.nat()],
  [3, opponents.setOpponentState, position, fc.constantFrom(...OPPONENT_STATES)],
  [6, opponents.addOpponentDiscard, position, tile],
  [2, opponents.setRiichiDiscard, position, index],
  [2, opponents.toggleOpponentDiscardCalled, position, index],
  [1, opponents.addPassedTile, position, tile],
  [2, opponents.addOpponentMeld, position, meld],
  [2, opponents.removeFromOpponent, position, fc.constantFrom('discards', 'passedTiles', 'melds'), index],
  [1, round.setRoundWind, wind],
  [1, round.setRoundNumber, index],
  [1, round.addDoraIndicator, tile],
  [1, round.removeDoraIndicator, index],
  [1, round.setWallOverride, fc.option(largeCount)],
  [1, round.setHonbaCount, smallCount],
  [1, round.setCarriedStickCount, smallCount],
  [
    2,
    round.setScores,
    fc.record(
      fromKeys(TABLE_POSITIONS, () => fc.option(score)),
      { noNullPrototype: true },
    ),
  ],
  [1, round.startNextRound, fc.record({ isDealerRepeat: fc.boolean(), isDraw: fc.boolean() })],
];

/** Steps of the form `[command, ...arguments]`, for `command(situation, ...arguments)`. Some cannot apply. */
export const commandSequenceArbitrary = fc.array(
  fc.oneof(
    ...COMMAND_TABLE.map(([weight, command, ...argumentArbitraries]) => ({
      weight,
      arbitrary: fc.tuple(fc.constant(command), ...argumentArbitraries),
    })),
  ),
  { maxLength: 60, size: 'max' },
);

function applyCommands(situation, steps) {
  return steps.reduce(
    (current, [command, ...commandArguments]) => command(current, ...commandArguments),
    situation,
  );
}

/** Any situation that commands can reach from the default one. */
export const situationArbitrary = commandSequenceArbitrary.map((steps) =>
  applyCommands(DEFAULT_SITUATION, steps),
);
