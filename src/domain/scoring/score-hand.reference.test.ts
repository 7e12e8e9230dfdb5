import { readFileSync } from 'node:fs';

import { createHand, listTiles } from '@test/support/hand-notation';

import { scoreHand } from './score-hand';

function parseCase(line) {
  const [
    notation,
    winningTile,
    winType,
    isRiichi,
    roundWind,
    seatWind,
    indicators,
    yaku,
    han,
    fu,
    totalPoints,
  ] = line.split('\t');
  return {
    notation,
    win: {
      hand: createHand(notation),
      winningTile,
      winType,
      isRiichi: isRiichi === 'true',
      roundWind,
      seatWind,
      doraIndicators: listTiles(indicators),
    },
    expected: {
      yaku,
      han: Number(han),
      fu: fu === '' ? expect.any(Number) : Number(fu),
      totalPoints: Number(totalPoints),
    },
  };
}

const CASES = readFileSync(require.resolve('@test/fixtures/score-cases.tsv'), 'utf8')
  .match(/^[^#\n].*$/gm)
  .map(parseCase);

describe('scoreHand against MahjongRepository/mahjong', () => {
  it.each(CASES)('scores $notation', ({ win, expected }) => {
    const score = scoreHand(win);
    const yakuIds = score.yaku.map(({ id }) => id).sort();

    expect({ ...score, yaku: yakuIds.join(' ') }).toMatchObject(expected);
  });
});
