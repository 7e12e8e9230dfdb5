import type { settings as source } from '../en/settings';
import type { Translated } from '../translated';

export const settings: Translated<typeof source> = {
  settings: {
    foldThreshold: '弃和线',
    foldThresholdCaption: '走势会标出最终和牌率低于它的位置',
    coefficients: '对手系数',
    coefficientsCaption: '这些系数决定计算结果的概率，不影响攻守判断。点数值即可修改。',
    coefficientInPercent: '{{name}}（%）',
    defaultValue: '默认值 {{value}}',
    coefficientErrors: {
      notANumber: '请输入数字，例如 3.5。',
      outOfRange: '请输入0到100之间的数值。',
      tooManyDecimals: '最多一位小数。',
    },
    restoreDefaults: '恢复默认值',
    restoreTitle: '恢复默认值？',
    restoreMessage: '12个系数都会恢复为默认值。',
    language: '语言',
    systemLanguage: '跟随系统',
    theme: '主题',
    themes: { system: '跟随系统', light: '浅色', dark: '深色' },
    general: '通用',
    haptics: '触感反馈',
    hapticsCaption: '每次点按时轻微振动',
    tileLabels: '牌面标注',
    tileLabelsCaption: '在牌角显示数字或字母',
    aboutCaption: '公式、准确度、术语和隐私',
  },
};
