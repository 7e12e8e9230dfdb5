import type { pushFold as source } from '../en/push-fold';
import type { Translated } from '../translated';

export const pushFold: Translated<typeof source> = {
  verdicts: {
    push: '押し',
    keepTenpai: 'テンパイ維持',
    safeDiscard: '現物切り',
    noThreat: '脅威なし',
    fold: 'オリ',
    marginal: '微妙',
  },
  handStatuses: { riichi: 'リーチ', dama: 'ダマ', open: '副露' },
  discardClasses: {
    safe: '現物',
    honorTwoVisible: '字牌2枚切れ',
    honorOneVisible: '字牌1枚切れ',
    honorLive: '生牌の字牌',
    suji19: 'スジ19',
    suji28: 'スジ28',
    suji37: 'スジ37',
    doubleSuji456: '両スジ456',
    halfSuji456: '片スジ456',
    nonSuji19: '無スジ19',
    nonSuji2378: '無スジ2378',
    nonSuji456: '無スジ456',
  },
  pushFold: {
    title: '押し引き',
    captions: {
      push: '{{points}}点有利',
      keepTenpai: '{{points}}点有利',
      safeDiscard: 'リーチせずに切り、次巡に判断',
      noThreat: 'テンパイ気配なし。手を進めましょう',
      fold: '{{points}}点有利',
      marginal: '差はわずか{{points}}点',
    },
    outcomesTitle: '最後まで押した場合',
    outcomes: { win: '和了', dealIn: '放銃', otherWin: '他家の和了', draw: '流局' },
    minPushHan: '{{han}}翻以上なら押し有利',
    noPushHan: '何翻あっても押し有利になりません',
    drawPaymentNote: 'テンパイ料の価値は残ります。',
    handStatus: '手の種類',
    declareRiichi: 'リーチする',
    han: '翻数',
    hanCaption: 'リーチとドラを含む',
    fu: '符',
    tsumoOnly: 'ツモのみ',
    finalWait: '最終形の待ち',
    finalWaitCaption: 'テンパイ後の和了牌',
    discardClassTitle: '切る牌の種類と放銃率',
  },
  pushFoldInfo: {
    title: 'この画面の見方',
    intro: '最も危険な相手に対して判断します。矢印の左は、その相手の捨て牌です。',
    classes: {
      safe: { title: '現物', text: '相手が切った牌か、リーチ後に通った牌。ロンされません。' },
      honor: { title: '字牌', text: '場に見えている枚数が多いほど安全です。生牌は1枚も見えていない牌です。' },
      suji: {
        title: 'スジ',
        text: '相手が切った4・5・6から3つ離れた牌。両面待ちには当たりませんが、ほかの待ちには当たります。',
      },
      doubleSuji: { title: '両スジ456', text: '4・5・6は両側が必要です。1と7、2と8、3と9のどれかです。' },
      halfSuji: { title: '片スジ456', text: '片側だけが切られている4・5・6。' },
      nonSuji: { title: '無スジ', text: '両面待ちを否定できない牌。真ん中に近いほど危険です。' },
    },
    notes: {
      rates: {
        title: '計算画面の数字と違う理由',
        text: 'この画面は自分の放銃も含めて局の最後まで追い、リーチには相手がオリることも考慮します。最終和了率は自分の放銃を含みません。計算画面の放銃率は平均的な1打分で、ここでは今後のすべての打牌を合計します。',
      },
      points: {
        title: '期待値',
        text: 'それぞれの方針での、この局の平均収支です。オリても、相手のツモやノーテン罰符で点数は減ります。',
      },
      tsumoOnly: { title: 'ツモのみ', text: 'フリテンや役なしのダマなど、ロンできないときにオンにします。' },
    },
  },
};
