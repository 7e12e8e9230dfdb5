import type { notation as source } from '../en/notation';
import type { Translated } from '../translated';

export const notation: Translated<typeof source> = {
  notation: {
    title: '用文字输入手牌',
    field: '手牌代码',
    apply: '设为手牌',
    formsTitle: '可用的写法',
    forms: {
      mpsz: '先数字后花色，0是赤5',
      suitFirst: '花色在前',
      honors: '用汉字写字牌',
      unicode: '麻将牌符号',
      print: '日文书籍写法：万、筒、索',
      melds: '副露；暗杠用圆括号',
      link: '天凤牌理链接',
    },
    errors: {
      empty: '请输入手牌，例如 234m406p77z。',
      tooLong: '内容太长，最多{{maxLength}}个字符。',
      unexpectedCharacter: '无法识别第{{position}}个字符“{{character}}”。',
      missingSuit: '“{{digits}}”缺少花色，请加上 m、p、s 或 z。',
      missingDigits: '“{{suit}}”缺少数字。',
      invalidHonor: '没有 {{tile}} 这张牌。字牌是 1z 到 7z。',
      fifthCopy: '连同副露、舍牌和已见的牌，{{tile}} 会有5张。',
      tooManyTiles: '共有{{tileCount}}张，手牌最多14张。',
      invalidMeld: '“{{meld}}”不是吃、碰或杠。',
      unclosedMeld: '副露缺少右括号。',
      replayLink: '牌谱链接需要网络，而本应用是离线的。请直接输入手牌。',
      ambiguousRedFive: '“r5”在不同工具中含义不同。赤5请写成 0{{suit}}。',
    },
  },
};
