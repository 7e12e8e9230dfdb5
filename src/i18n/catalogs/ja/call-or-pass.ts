import type { callOrPass as source } from '../en/call-or-pass';
import type { Translated } from '../translated';

export const callOrPass: Translated<typeof source> = {
  callOrPass: {
    title: '鳴き判断',
    pass: 'スルー',
    passValue: 'スルーの期待値 {{value}}',
    prompt: '鳴いた場合はその行をタップしてください。',
    sections: {
      winning: '和了形になる牌',
      advancing: '向聴数が進む',
      other: '向聴数は進まない',
      kan: 'カンは評価しません',
    },
    kinds: { chi: 'チー', pon: 'ポン', openKan: '大明槓', closedKan: '暗槓', addedKan: '加槓' },
    keepsRedFive: '赤5を残す',
    verdicts: { call: '鳴き +{{margin}}', pass: 'スルー +{{margin}}', close: '微妙', ron: 'ロンできます' },
    kanTitle: 'カンする',
    discarderQuestion: '誰の捨て牌ですか？',
    calledRedFive: '捨てられた5は赤',
    newIndicator: '新しいドラ表示牌',
    skip: 'あとで',
    noCall: '鳴けません',
    causes: {
      incompleteHand: '先に13枚を入力してください。',
      discardPending: '自分の番です。先に1枚切ってください。',
      replacementPending: '先に嶺上牌を入力してください。',
      inRiichi: 'リーチ中は鳴けません。',
      lastTile: '最後の捨て牌は鳴けません。',
      noMeld: 'この手牌でチー・ポン・カンできる牌はありません。',
    },
  },
};
