import { isDeepEqual } from 'remeda';

import type { FieldName } from './field-names';
import { CALL_WORDS, MISSING_VALUE } from './field-values';
import { parseSituation } from './parse-situation';
import { PASSED_WORD } from './read-pile';
import { OPPONENT_POSITIONS, TABLE_POSITIONS, type Wind } from '../rules/seats';
import { linkHand } from '../situation/commands/hand-edits';
import { getHandPhase } from '../situation/hand-phase';
import { DEFAULT_OPPONENT, type Opponent, type OpponentDiscard } from '../situation/opponents';
import type { Situation } from '../situation/situation';
import { formatHand, formatMeld, formatTiles } from '../tiles/format-hand';
import { countImpliedMelds, type Hand } from '../tiles/hand';
import { sortTiles } from '../tiles/tile';

/** Returns an empty string for a `value` that is `null` or empty. */
function formatField(name: FieldName, value: string | number | null): string {
  return value === null || value === '' ? '' : `${name} ${value}`;
}

function joinParts(parts: string[], separator: string): string {
  return parts.filter((part) => part !== '').join(separator);
}

function formatWind(wind: Wind): string {
  return wind.charAt(0).toUpperCase();
}

/** Returns an empty string if every value is missing. */
function formatOptionalValues(values: (string | number | null)[]): string {
  if (values.every((value) => value === null)) return '';
  return values.map((value) => value ?? MISSING_VALUE).join(' ');
}

function formatPile(discards: OpponentDiscard[], riichiDiscardIndex: number | null): string {
  return discards
    .map(
      ({ tile, isCalled }, index) =>
        `${tile}${index === riichiDiscardIndex ? '*' : ''}${isCalled ? '^' : ''}`,
    )
    .join('');
}

function formatOwnPile({ discardedTiles, calledDiscardIndexes = [] }: Hand): string {
  const discards = discardedTiles.map((tile, index) => ({
    tile,
    isCalled: calledDiscardIndexes.includes(index),
  }));
  return formatPile(discards, null);
}

function formatOpponent(opponent: Opponent): string {
  if (isDeepEqual(opponent, DEFAULT_OPPONENT)) return '';
  const { state, discards, riichiDiscardIndex, passedTiles, melds } = opponent;
  const passedText = passedTiles.length === 0 ? '' : `${PASSED_WORD} ${formatTiles(passedTiles)}`;
  return joinParts(
    [state, formatPile(discards, riichiDiscardIndex), ...melds.map(formatMeld), passedText],
    ' ',
  );
}

function listRoundFields({ round, seat, discardCount, unseenOverride, calls }: Situation): string[] {
  return [
    formatField('round', `${formatWind(round.wind)}${round.number}`),
    formatField('seat', seat && formatWind(seat)),
    formatField('turn', discardCount),
    formatField('indicators', formatTiles(round.doraIndicators)),
    formatField('honba', round.honbaCount || null),
    formatField('sticks', round.carriedStickCount || null),
    formatField('wall', round.wallOverride),
    formatField('unseen', unseenOverride),
    formatField('calls', calls.map((call) => `${CALL_WORDS[call.kind]} ${call.discardCount}`).join(', ')),
  ];
}

function listPlayerFields({ hand, impliedMeldCount, riichi, pendingStep }: Situation): string[] {
  return [
    formatField('discards', formatOwnPile(hand)),
    formatField('seen', formatTiles(hand.seenTiles)),
    riichi === null ? '' : `riichi ${riichi.discardCount ?? ''}`.trim(),
    formatField('implied', impliedMeldCount === countImpliedMelds(hand) ? null : impliedMeldCount),
    formatField('from', formatOptionalValues(hand.melds.map((meld) => meld.calledFrom ?? null))),
    formatField('called', pendingStep?.kind === 'discardAfterCall' ? pendingStep.calledTile : null),
    pendingStep?.kind === 'replacementDraw' ? 'replacement' : '',
  ];
}

/** The sorted hand. Its drawn tile follows `+`, unless sorting leaves it last. */
export function formatSituationHand(situation: Situation): string {
  const { hand } = situation;
  const drawnTile = getHandPhase(situation) === 'discard' ? hand.concealedTiles.at(-1) : undefined;
  if (!drawnTile || drawnTile === sortTiles(hand.concealedTiles).at(-1)) return formatHand(hand);

  const heldText = formatTiles(sortTiles(hand.concealedTiles.slice(0, -1)));
  return [`${heldText}+${drawnTile}`, ...hand.melds.map(formatMeld)].join(' ');
}

/** The lines after the hand: the round, the player's other tiles, each opponent and the scores. */
export function formatSituationFields(unlinkedSituation: Situation): string {
  const situation = linkHand(unlinkedSituation);
  const { opponents, round } = situation;
  const lines = [
    joinParts(listRoundFields(situation), '; '),
    joinParts(listPlayerFields(situation), '; '),
    ...OPPONENT_POSITIONS.map((position) => formatField(position, formatOpponent(opponents[position]))),
    formatField('scores', formatOptionalValues(TABLE_POSITIONS.map((position) => round.scores[position]))),
  ];
  return joinParts(lines, '\n');
}

/**
 * The table of `situation` as text for `parseSituation`, without the manual tile counts, the assumptions and
 * the selected plan. A hand with nothing else entered has no fields, so that other tools can read it.
 */
export function formatSituation(situation: Situation): string {
  const handText = formatSituationHand(situation);
  const fieldsText = formatSituationFields(situation);
  const bareHand = parseSituation(handText);
  const isBareHand = bareHand.ok && formatSituationFields(bareHand.situation) === fieldsText;
  return isBareHand ? handText : joinParts([handText, fieldsText], '\n');
}
