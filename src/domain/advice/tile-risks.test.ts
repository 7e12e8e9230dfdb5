import { adviseTable } from '@test/support/advise-table';

const TABLE = '234678m405p23499s; turn 15; dora 9s; left riichi 8m; right riichi 5m';

describe('the tile risks of a hand', () => {
  it.each([
    [true, ['0p', '9s']],
    [false, ['9s']],
  ])('with hasRedFives %s, mark %j as dora', (hasRedFives, expected) => {
    const { tileRisks } = adviseTable(TABLE, { gameRules: { hasRedFives } });

    expect(tileRisks.filter(({ isDora }) => isDora).map(({ tile }) => tile)).toEqual(expected);
  });

  it('give a reason for each opponent', () => {
    expect(adviseTable(TABLE).tileRisks.find(({ tile }) => tile === '8m').byOpponent).toMatchObject({
      left: { reason: 'theirDiscard' },
      across: { reason: 'noDiscardsEntered' },
      right: { reason: 'suji' },
    });
  });
});
