import type { settings as source } from '../en/settings';
import type { Translated } from '../translated';

export const settings: Translated<typeof source> = {
  settings: {
    foldThreshold: 'オリ基準',
    foldThresholdCaption: '最終和了率が下回る所を推移に表示',
    coefficients: '相手の係数',
    coefficientsCaption:
      '計算式による確率に使われます。押し引きの判定には影響しません。タップして変更できます。',
    coefficientInPercent: '{{name}}（%）',
    defaultValue: '初期値 {{value}}',
    coefficientErrors: {
      notANumber: '3.5 のような数値を入力してください。',
      outOfRange: '0〜100で入力してください。',
      tooManyDecimals: '小数は1桁までです。',
    },
    restoreDefaults: '初期値に戻す',
    restoreTitle: '初期値に戻しますか？',
    restoreMessage: '12個の係数がすべて初期値に戻ります。',
    language: '言語',
    systemLanguage: 'システム',
    theme: 'テーマ',
    themes: { system: 'システム', light: 'ライト', dark: 'ダーク' },
    general: '一般',
    haptics: '触覚フィードバック',
    hapticsCaption: 'タップのたびに軽く振動',
    tileLabels: '牌のラベル',
    tileLabelsCaption: '牌の隅に数字や英字を表示',
    aboutCaption: '計算式・精度・用語・プライバシー',
  },
  gameSettings: {
    title: '対局ルール',
    length: '対局の長さ',
    lengths: { east: '東風戦', eastSouth: '半荘戦' },
    ending: '終局条件',
    endings: { online: 'ネット麻雀', tournament: '競技麻雀' },
    endingCaptions: {
      online: 'トビあり。全員が30,000点未満なら次の場まで延長します。同点は起家に近い方が上位です。',
      tournament: 'トビなし。点数にかかわらずオーラスで終局します。同点は順位点を分け合います。',
    },
    redFives: '赤ドラ',
    redFivesCaption: '萬子・筒子・索子に各1枚',
    withRedFives: '赤あり',
    withoutRedFives: '赤なし',
    openTanyao: '喰いタン',
    openTanyaoCaption: '鳴いてもタンヤオが成立',
    rankPoints: '順位点',
    rankPointsCaption:
      '局の画面で持ち点を入力すると、この順位点で打ち方を比較します。ネット麻雀のプリセットは半荘戦の値です。',
    placePoints: '{{place}}の順位点',
    errors: {
      notANumber: '{{place}}：−15 のような数値を入力してください。',
      outOfRange: '{{place}}：−9,999〜9,999で入力してください。ウマ15,000点は15です。',
      tooManyDecimals: '{{place}}：小数は1桁までです。',
    },
    scoreCounts: '素点を加算',
    scoreCountsCaption: '1,000点を1ポイントとして加算',
    presetList: 'プリセット',
    customRankPoints: 'カスタム順位点',
    presets: {
      wrc: { name: 'WRC・EMA', detail: '国際大会' },
      mLeague: { name: 'Mリーグ', detail: 'オカ込み' },
      mahjongSoulGold: { name: '雀魂 金の間', detail: '雀傑2' },
      mahjongSoulJade: { name: '雀魂 玉の間', detail: '雀豪2' },
      tenhouTokujou: { name: '天鳳 特上卓', detail: '五段' },
    },
  },
};
