import type { settings as source } from '../en/settings';
import type { Translated } from '../translated';

export const settings: Translated<typeof source> = {
  settings: {
    foldThreshold: 'オリ基準',
    foldThresholdCaption: '最終和了率が下回る所を推移に表示',
    coefficients: '相手の係数',
    coefficientsCaption:
      '計算結果の確率に使われます。押し引きの判定には影響しません。タップして変更できます。',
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
};
