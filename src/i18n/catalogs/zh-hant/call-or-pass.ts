import type { callOrPass as source } from '../en/call-or-pass';
import type { Translated } from '../translated';

export const callOrPass: Translated<typeof source> = {
  callOrPass: {
    title: '鳴牌判斷',
    pass: '不鳴',
    passValue: '不鳴的期望值 {{value}}',
    prompt: '如果已經鳴牌，請點選那一列。',
    sections: { winning: '可成和牌形', advancing: '向聽數前進', other: '向聽數不前進', kan: '槓不參與評估' },
    kinds: { chi: '吃', pon: '碰', openKan: '大明槓', closedKan: '暗槓', addedKan: '加槓' },
    keepsRedFive: '保留赤5',
    verdicts: { call: '鳴 +{{margin}}', pass: '不鳴 +{{margin}}', close: '很接近', ron: '可以榮和' },
    kanTitle: '開槓',
    discarderQuestion: '是誰打出的？',
    calledRedFive: '打出的是赤5',
    newIndicator: '新的寶牌指示牌',
    skip: '稍後',
    noCall: '無法鳴牌',
    causes: {
      incompleteHand: '請先輸入13張牌。',
      discardPending: '輪到你了，請先打出一張牌。',
      replacementPending: '請先輸入嶺上牌。',
      inRiichi: '立直後不能鳴牌。',
      lastTile: '最後一張捨牌不能鳴。',
      noMeld: '這手牌沒有可以吃、碰或槓的牌。',
    },
  },
};
