import type { notation as source } from '../en/notation';
import type { Translated } from '../translated';

export const notation: Translated<typeof source> = {
  notation: {
    title: '用文字輸入手牌',
    field: '手牌代碼',
    apply: '設為手牌',
    formsTitle: '可用的寫法',
    forms: {
      mpsz: '先數字後花色，0是赤5',
      suitFirst: '花色在前',
      honors: '用漢字寫字牌',
      unicode: '麻將牌符號',
      print: '日文書籍寫法：萬、筒、索',
      melds: '副露；暗槓用圓括號',
      link: '天鳳牌理連結',
    },
    errors: {
      empty: '請輸入手牌，例如 234m406p77z。',
      tooLong: '內容太長，最多{{maxLength}}個字元。',
      unexpectedCharacter: '無法辨識第{{position}}個字元「{{character}}」。',
      missingSuit: '「{{digits}}」缺少花色，請加上 m、p、s 或 z。',
      missingDigits: '「{{suit}}」缺少數字。',
      invalidHonor: '沒有 {{tile}} 這張牌。字牌是 1z 到 7z。',
      fifthCopy: '連同副露、捨牌和已見的牌，{{tile}} 會有5張。',
      tooManyTiles: '共有{{tileCount}}張，手牌最多14張。',
      invalidMeld: '「{{meld}}」不是吃、碰或槓。',
      unclosedMeld: '副露缺少右括號。',
      replayLink: '牌譜連結需要網路，而本 App 是離線的。請直接輸入手牌。',
      ambiguousRedFive: '「r5」在不同工具中含義不同。赤5請寫成 0{{suit}}。',
    },
  },
};
