import type { callOrPass as source } from '../en/call-or-pass';
import type { Translated } from '../translated';

export const callOrPass: Translated<typeof source> = {
  callOrPass: {
    title: '鸣牌判断',
    pass: '不鸣',
    passValue: '不鸣的期望值 {{value}}',
    prompt: '如果已经鸣牌，请点按那一行。',
    sections: { winning: '可成和牌形', advancing: '向听数前进', other: '向听数不前进', kan: '杠不参与评估' },
    kinds: { chi: '吃', pon: '碰', openKan: '大明杠', closedKan: '暗杠', addedKan: '加杠' },
    keepsRedFive: '保留赤5',
    verdicts: { call: '鸣 +{{margin}}', pass: '不鸣 +{{margin}}', close: '很接近', ron: '可以荣和' },
    kanTitle: '开杠',
    discarderQuestion: '是谁打出的？',
    calledRedFive: '打出的是赤5',
    newIndicator: '新的宝牌指示牌',
    skip: '稍后',
    noCall: '无法鸣牌',
    causes: {
      incompleteHand: '请先输入13张牌。',
      discardPending: '轮到你了，请先打出一张牌。',
      replacementPending: '请先输入岭上牌。',
      inRiichi: '立直后不能鸣牌。',
      lastTile: '最后一张舍牌不能鸣。',
      noMeld: '这手牌没有可以吃、碰或杠的牌。',
    },
  },
};
