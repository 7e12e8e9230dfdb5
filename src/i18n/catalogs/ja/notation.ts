import type { notation as source } from '../en/notation';
import type { Translated } from '../translated';

export const notation: Translated<typeof source> = {
  notation: {
    title: '手牌を文字で入力',
    field: '手牌の表記',
    apply: '手牌に反映',
    formsTitle: '使える書き方',
    forms: {
      mpsz: '数字のあとに種類。0は赤5',
      suitFirst: '種類を先に書く',
      honors: '字牌を漢字で',
      unicode: '麻雀牌の記号',
      print: '書籍式：萬子・筒子・索子',
      melds: '副露。暗カンは丸かっこ',
      link: '天鳳の牌理のリンク',
    },
    errors: {
      empty: '234m406p77z のように入力してください。',
      tooLong: '長すぎます。{{maxLength}}文字までです。',
      unexpectedCharacter: '{{position}}文字目の「{{character}}」を読み取れません。',
      missingSuit: '「{{digits}}」に種類がありません。m・p・s・z を付けてください。',
      missingDigits: '「{{suit}}」に数字がありません。',
      invalidHonor: '{{tile}} という牌はありません。字牌は 1z〜7z です。',
      fifthCopy: '副露・河・場の牌を合わせると {{tile}} が5枚になります。',
      tooManyTiles: '{{tileCount}}枚あります。手牌は14枚までです。',
      invalidMeld: '「{{meld}}」はチー・ポン・カンになりません。',
      unclosedMeld: '副露の閉じかっこがありません。',
      replayLink:
        '牌譜のリンクには通信が必要です。このアプリはオフラインなので、手牌を直接入力してください。',
      ambiguousRedFive: '「r5」はツールによって意味が違います。赤5は 0{{suit}} と書いてください。',
    },
  },
};
