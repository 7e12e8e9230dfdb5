import { createI18n } from '@/i18n/create-i18n';

import {
  formatDangerReason,
  formatHanAndFu,
  formatLimit,
  formatPayments,
  formatYakuList,
} from './format-score';

const { t } = createI18n('en');

function createYaku(hanById) {
  return Object.entries(hanById).map(([id, han]) => ({ id, han }));
}

describe('formatYakuList', () => {
  it.each([
    ['en', 'Riichi, tanyao, 3 dora'],
    ['ja', 'リーチ・タンヤオ・ドラ3'],
    ['zh-Hans', '立直、断幺九、宝牌3'],
    ['zh-Hant', '立直、斷么九、寶牌3'],
    ['ko', '리치, 탕야오, 도라 3'],
  ])('counts red fives among the dora in %s', (language, expected) => {
    const yaku = createYaku({ riichi: 1, tanyao: 1, dora: 2, redFive: 1 });

    expect(formatYakuList(createI18n(language).t, { yaku })).toBe(expected);
  });

  it('says that there is no yaku', () => {
    expect(formatYakuList(t, { yaku: [] })).toBe('No yaku');
  });
});

describe('formatHanAndFu', () => {
  it.each([
    [4, '4 han 30 fu'],
    [5, '5 han'],
  ])('writes %i han as "%s"', (han, expected) => {
    expect(formatHanAndFu(t, { han, fu: 30 })).toBe(expected);
  });
});

describe('formatLimit', () => {
  it.each([
    [null, null, { riichi: 1 }],
    ['Haneman', 'haneman', { chinitsu: 6 }],
    ['Yakuman', 'yakuman', { daisangen: 13 }],
    ['2× yakuman', 'yakuman', { daisangen: 13, tsuuiisou: 13 }],
    ['Counted yakuman', 'yakuman', { riichi: 1, dora: 13 }],
  ])('gives %s', (expected, limit, hanById) => {
    expect(formatLimit(t, { limit, yaku: createYaku(hanById) })).toBe(expected);
  });
});

describe('formatPayments', () => {
  it.each([
    ['3,900', [{ payer: 'discarder', points: 3900 }]],
    ['1,300 all', [{ payer: 'nonDealer', points: 1300 }]],
    [
      '700 / 1,300',
      [
        { payer: 'nonDealer', points: 700 },
        { payer: 'dealer', points: 1300 },
      ],
    ],
  ])('writes %s', (expected, payments) => {
    expect(formatPayments(t, payments)).toBe(expected);
  });
});

describe('formatDangerReason', () => {
  it.each([
    ['Suji', 'suji', false],
    ['No suji, dora', 'noSuji', true],
    ['Their discard', 'theirDiscard', true],
  ])('writes "%s"', (expected, reason, isDora) => {
    expect(formatDangerReason(t, { reason, isDora })).toBe(expected);
  });
});
