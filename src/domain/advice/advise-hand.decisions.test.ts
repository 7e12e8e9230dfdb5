import { adviseTable, findPlan, formatPlanKey } from '@test/support/advise-table';

const findBestPlan = (text, settings) => adviseTable(text, settings).plans[0];

describe('value and danger', () => {
  it('gives an open tenpai without a yaku no win', () => {
    const plan = findPlan('234m78p99s4z [123s] [456p]; turn 8; left riichi', 'dama 4z');

    expect(plan).toMatchObject({ tags: ['noYaku'], winProbability: 0 });
  });

  it('pushes a yakuman against two riichi', () => {
    const { plans, verdict } = adviseTable('19m19p159s1234566z; turn 12; left riichi; right riichi');

    expect([plans[0].discardTile, verdict.kind]).toEqual(['5s', 'push']);
  });

  it("does not chase the dealer's riichi with a cheap closed wait", () => {
    expect(formatPlanKey(findBestPlan('1235789m13p56799s; seat S; turn 12; left riichi'))).toBe('fold');
  });

  it("discards from the dealer's pile at two-shanten", () => {
    const plan = findBestPlan('23578m23456p5688s; seat S; turn 7; left riichi 2m8s');

    expect(['2m', '8s']).toContain(plan.discardTile);
  });

  it('waits on the dora for seven pairs', () => {
    expect(findBestPlan('22m11499p224s6677z; turn 6; dora 4p').discardTile).toBe('4s');
  });

  it('reaches tenpai with the safe tile', () => {
    expect(findBestPlan('234678m357p23455s; turn 9; left riichi 4z9m1s6z2m9s7p1z')).toMatchObject({
      discardTile: '7p',
      shanten: 0,
    });
  });

  it('breaks a dead wait', () => {
    expect(['1p', '3p']).toContain(findBestPlan('123789m1399p4567s; turn 6; seen 2222p').discardTile);
  });

  it('tags a one-shanten hand whose final waits are both furiten', () => {
    expect(findBestPlan('123789m2399p78s14z; turn 6; discards 1p9s').tags).toEqual(['furiten']);
  });

  it('rates an honor with two copies seen as nearly safe', () => {
    const { tileRisks } = adviseTable('3456m2367p34599s1z; turn 9; seen 11z; left riichi');

    expect(tileRisks.find(({ tile }) => tile === '1z').dealInProbability).toBeLessThan(0.005);
  });

  it('charges 1.4 times as much for dealing in with a dora', () => {
    const { tileRisks } = adviseTable('234m46p22s1z; seat W; turn 12; dora 1z; left riichi');

    expect(tileRisks.at(-1).byOpponent.left.dealInPoints).toBeCloseTo(8120);
  });
});

describe('later draws and calls', () => {
  it('counts the pon of a value honor for a closed hand', () => {
    const getWinRate = (pair) => findPlan(`123789m2278s4z${pair}; seat S; turn 6`, 'push').winProbability;

    expect(getWinRate('77z')).toBeGreaterThan(getWinRate('33z') + 0.03);
  });

  it('keeps a floating middle tile that can replace an edge wait at two-shanten', () => {
    expect(findBestPlan('12567m1289p599s34z; seat S; turn 2').discardTile).toMatch(/[34]z/);
  });

  it('drops the terminals of an open hand that needs tanyao', () => {
    expect(findBestPlan('1134m3467p568s [345s]; seat S; turn 4').discardTile).toBe('1m');
  });

  it('keeps a tenpai without a yaku rather than go back for nothing', () => {
    expect(formatPlanKey(findBestPlan('234m78p99s4z [123s] [456p]; turn 8'))).toBe('dama 4z');
  });

  it('keeps an open hand with a yaku at two-shanten', () => {
    expect(findBestPlan('2335m258p3567s [777z]; seat W; turn 1').shanten).toBe(2);
  });

  it('finds the flush of an open hand whose nearest complete hands have no yaku', () => {
    expect(findPlan('234m4578s334z [123s]; seat S; turn 4', 'push').winProbability).toBeGreaterThan(0.05);
  });
});

describe('placement', () => {
  const PINFU = '123567m34p23455s9p; round S4; turn 8';
  const TWO_WAITS = '457m66p [888p] [234s] [555z]; round S4; seat N; turn 10; dora 7m';

  it('is absent without scores', () => {
    expect(findBestPlan(PINFU)).toMatchObject({ action: 'riichi', placement: null });
  });

  it.each([
    ['N', '40000 22000 20000 18000'],
    ['N', '94000 2000 2000 2000'],
    ['E', '40000 22000 20000 18000'],
    ['E', '94000 2000 2000 2000'],
  ])('keeps a leader with a yaku dama in the last round, in seat %s at %s', (seat, scores) => {
    expect(formatPlanKey(findBestPlan(`${PINFU}; seat ${seat}; scores ${scores}`))).toBe('dama 9p');
  });

  it('prefers the likeliest win without a riichi once the place is decided', () => {
    expect(
      findBestPlan('22m11499p224s6677z; round S4; seat N; turn 14; scores 94000 2000 2000 2000').action,
    ).toBe('dama');
  });

  it('takes the faster wait without scores', () => {
    expect(findBestPlan(TWO_WAITS).discardTile).toBe('7m');
  });

  it('takes the slower wait that leaves last place', () => {
    expect(findBestPlan(`${TWO_WAITS}; scores 18000 19800 31200 31000`).discardTile).toBe('4m');
  });

  it('names the wins of each wait that gain a place', () => {
    const { waits } = findBestPlan(
      '222m44s66z [888p] [777s]; round S4; seat N; turn 10; scores 15000 32000 33300 19700',
    );

    expect(waits.map(({ tile, placeGain }) => [tile, placeGain.byRonFrom])).toEqual([
      ['4s', ['right']],
      ['6z', ['left', 'across', 'right']],
    ]);
  });
});
