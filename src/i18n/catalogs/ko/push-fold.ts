import type { pushFold as source } from '../en/push-fold';
import type { Translated } from '../translated';

export const pushFold: Translated<typeof source> = {
  verdicts: {
    push: '밀기',
    keepTenpai: '텐파이 유지',
    safeDiscard: '현물 버리기',
    noThreat: '위협 없음',
    fold: '베타오리',
    marginal: '박빙',
    inRiichi: '리치 중',
  },
  verdictMargins: { push: '밀기 {{points}} 유리', fold: '오리 {{points}} 유리' },
  handStatuses: { riichi: '리치', dama: '다마', open: '후로' },
  discardClasses: {
    safe: '현물',
    honorTwoVisible: '자패 2장 보임',
    honorOneVisible: '자패 1장 보임',
    honorLive: '생패 자패',
    suji19: '스지 19',
    suji28: '스지 28',
    suji37: '스지 37',
    doubleSuji456: '양스지 456',
    halfSuji456: '반스지 456',
    nonSuji19: '무스지 19',
    nonSuji2378: '무스지 2378',
    nonSuji456: '무스지 456',
  },
  pushFold: {
    title: '공수 판단',
    captions: {
      push: '{{points}}점 유리',
      keepTenpai: '{{points}}점 유리',
      safeDiscard: '리치 없이 버리고 다음 순에 판단하세요',
      noThreat: '텐파이 기색이 없으니 손패를 진행하세요',
      fold: '{{points}}점 유리',
      marginal: '차이는 {{points}}점뿐',
    },
    outcomesTitle: '끝까지 밀었을 때',
    outcomes: { win: '화료', dealIn: '방총', otherWin: '타가 화료', draw: '유국' },
    minPushHan: '{{han}}판부터 밀 만합니다',
    noPushHan: '몇 판이어도 밀 만하지 않습니다',
    drawPaymentNote: '텐파이료의 가치는 남아 있습니다.',
    handStatus: '손패 종류',
    declareRiichi: '리치 선언',
    han: '판수',
    hanCaption: '리치와 도라 포함',
    fu: '부수',
    tsumoOnly: '쯔모만',
    finalWait: '최종 대기',
    finalWaitCaption: '텐파이 후 화료패 수',
    discardClassTitle: '버릴 패의 종류와 방총률',
  },
  pushFoldInfo: {
    title: '이 화면 보는 법',
    intro: '가장 위험한 상대를 기준으로 판단하세요. 화살표 왼쪽은 그 상대의 버림패입니다.',
    classes: {
      safe: { title: '현물', text: '상대가 버렸거나 리치 후에 통과된 패입니다. 론 당하지 않습니다.' },
      honor: { title: '자패', text: '많이 보일수록 안전합니다. 생패는 한 장도 보이지 않는 패입니다.' },
      suji: {
        title: '스지',
        text: '상대가 버린 4·5·6과 3 차이 나는 패입니다. 양면 대기에는 쏘이지 않지만 다른 대기에는 쏘일 수 있습니다.',
      },
      doubleSuji: {
        title: '양스지 456',
        text: '4·5·6은 양쪽이 모두 필요합니다. 1과 7, 2와 8, 또는 3과 9입니다.',
      },
      halfSuji: { title: '반스지 456', text: '한쪽만 버려진 4·5·6입니다.' },
      nonSuji: { title: '무스지', text: '양면 대기를 배제할 수 없습니다. 가운데에 가까울수록 위험합니다.' },
    },
    notes: {
      rates: {
        title: '계산 화면과 수치가 다른 이유',
        text: '이 화면은 내 방총까지 포함해 국이 끝날 때까지 계산하고, 상대가 리치를 수비한다고 가정합니다. 최종 화료율에는 내 방총이 빠져 있습니다. 계산 화면의 방총률은 평균적인 1타이고, 여기서는 앞으로의 모든 타패를 합산합니다.',
      },
      points: {
        title: '기대 점수',
        text: '각 방침에서 이번 국의 평균 수지입니다. 베타오리해도 상대의 쯔모와 노텐 벌부로 점수를 잃습니다.',
      },
      tsumoOnly: { title: '쯔모만', text: '후리텐이거나 역 없는 다마처럼 론할 수 없을 때 켜세요.' },
    },
  },
};
