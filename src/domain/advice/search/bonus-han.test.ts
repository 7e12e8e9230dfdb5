import { sumBy } from 'remeda';

import { parseTable } from '@test/support/create-situation';

import { createBonusHanCalculator } from './bonus-han';
import { createRootState } from './hand-state';
import { DEFAULT_GAME_RULES } from '../../rules/game-rules';
import { countCopies } from '../../tiles/tile';

/** Seven pairs that wait on 7z. No tile of the hand is the indicator of another. */
const HAND = '2288m2288p2288s7z';

/** Each of the 7 pairs has 4 indicators among the 123 live tiles. */
const MEAN_URA_DORA_HAN = (2 * 7 * 4) / 123;

function calculateMeanRiichiBonus(text) {
  const situation = parseTable(text);
  const calculateBonusHan = createBonusHanCalculator(
    situation,
    DEFAULT_GAME_RULES,
    createRootState(situation),
  );
  const { riichi } = calculateBonusHan(countCopies(situation.hand.concealedTiles, ['7z']));
  return sumBy(riichi, (probability, han) => probability * han);
}

describe('the bonus han of a riichi', () => {
  it.each([
    ['include ippatsu before the declaration', 'turn 9', MEAN_URA_DORA_HAN + 0.2],
    ['include ippatsu in the turn of the declaration', 'turn 9; riichi 9', MEAN_URA_DORA_HAN + 0.2],
    ['are only ura dora in a later turn', 'turn 9; riichi 8', MEAN_URA_DORA_HAN],
  ])('%s', (_title, fields, expected) => {
    expect(calculateMeanRiichiBonus(`${HAND}; ${fields}`)).toBeCloseTo(expected, 12);
  });
});
