import type { settings as source } from '../en/settings';
import type { Translated } from '../translated';

export const settings: Translated<typeof source> = {
  settings: {
    foldThreshold: '棄和線',
    foldThresholdCaption: '走勢會標出最終和牌率低於它的位置',
    coefficients: '對手係數',
    coefficientsCaption: '這些係數決定計算結果的機率，不影響攻守判斷。點數值即可修改。',
    coefficientInPercent: '{{name}}（%）',
    defaultValue: '預設值 {{value}}',
    coefficientErrors: {
      notANumber: '請輸入數字，例如 3.5。',
      outOfRange: '請輸入0到100之間的數值。',
      tooManyDecimals: '最多一位小數。',
    },
    restoreDefaults: '恢復預設值',
    restoreTitle: '恢復預設值？',
    restoreMessage: '12個係數都會恢復為預設值。',
    language: '語言',
    systemLanguage: '跟隨系統',
    theme: '主題',
    themes: { system: '跟隨系統', light: '淺色', dark: '深色' },
    general: '一般',
    haptics: '觸覺回饋',
    hapticsCaption: '每次點按時輕微震動',
    tileLabels: '牌面標註',
    tileLabelsCaption: '在牌角顯示數字或字母',
    aboutCaption: '公式、準確度、術語和隱私',
  },
};
