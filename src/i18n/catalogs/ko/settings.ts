import type { settings as source } from '../en/settings';
import type { Translated } from '../translated';

export const settings: Translated<typeof source> = {
  settings: {
    foldThreshold: '오리 기준',
    foldThresholdCaption: '최종 화료율이 밑도는 곳을 추이에 표시',
    coefficients: '상대 계수',
    coefficientsCaption:
      '계산 결과의 확률에 쓰이며 공수 판단에는 영향이 없습니다. 값을 눌러 바꿀 수 있습니다.',
    coefficientInPercent: '{{name}} (%)',
    defaultValue: '기본값 {{value}}',
    coefficientErrors: {
      notANumber: '3.5 같은 숫자를 입력하세요.',
      outOfRange: '0부터 100 사이로 입력하세요.',
      tooManyDecimals: '소수는 한 자리까지입니다.',
    },
    restoreDefaults: '기본값 복원',
    restoreTitle: '기본값으로 복원할까요?',
    restoreMessage: '계수 12개가 모두 기본값으로 돌아갑니다.',
    language: '언어',
    systemLanguage: '시스템',
    theme: '테마',
    themes: { system: '시스템', light: '라이트', dark: '다크' },
    general: '일반',
    haptics: '햅틱',
    hapticsCaption: '누를 때마다 가볍게 진동',
    tileLabels: '패 라벨',
    tileLabelsCaption: '패 모서리에 숫자나 글자 표시',
    aboutCaption: '공식, 정확도, 용어, 개인정보',
  },
};
