import type { settings as source } from '../en/settings';
import type { Translated } from '../translated';

export const settings: Translated<typeof source> = {
  settings: {
    foldThreshold: '오리 기준',
    foldThresholdCaption: '최종 화료율이 밑도는 곳을 추이에 표시',
    coefficients: '상대 계수',
    coefficientsCaption:
      '공식으로 구한 확률에 쓰이며, 바꾸면 공수 판단에도 반영됩니다. 값을 눌러 바꿀 수 있습니다.',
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
  gameSettings: {
    title: '대국 규칙',
    length: '대국 길이',
    lengths: { east: '동풍전', eastSouth: '반장전' },
    ending: '종국 조건',
    endings: { online: '온라인', tournament: '대회' },
    endingCaptions: {
      online:
        '점수가 0 미만이면 종료합니다. 30,000점이 없으면 다음 장까지 연장합니다. 동점은 시작 자리 순입니다.',
      tournament: '0점 미만이어도 계속하며 점수와 관계없이 오라스에서 끝납니다. 동점은 순위점을 나눕니다.',
    },
    redFives: '적도라',
    redFivesCaption: '만수, 통수, 삭수에 각 1장',
    withRedFives: '적도라 있음',
    withoutRedFives: '적도라 없음',
    openTanyao: '쿠이탕',
    openTanyaoCaption: '울어도 탕야오 인정',
    rankPoints: '순위점',
    rankPointsCaption:
      '점수를 입력하면 이 순위점으로 선택지를 비교합니다. 온라인 프리셋은 반장전 기준입니다.',
    placePoints: '{{place}} 순위점',
    errors: {
      notANumber: '{{place}}: −15 같은 숫자를 입력하세요.',
      outOfRange: '{{place}}: −9,999부터 9,999 사이로 입력하세요. 우마 15,000점은 15입니다.',
      tooManyDecimals: '{{place}}: 소수는 한 자리까지입니다.',
    },
    scoreCounts: '최종 점수 반영',
    scoreCountsCaption: '1,000점당 1포인트',
    presetList: '프리셋',
    customRankPoints: '사용자 순위점',
    presets: {
      placesOnly: { name: '순위만', detail: '같은 간격' },
      wrc: { name: 'WRC, EMA', detail: '국제 대회' },
      mLeague: { name: 'M리그', detail: '오카 포함' },
      mahjongSoulGold: { name: '작혼 금탁', detail: '작걸 2' },
      mahjongSoulJade: { name: '작혼 옥탁', detail: '작호 2' },
      tenhouTokujou: { name: '천봉 특상탁', detail: '5단' },
    },
  },
};
