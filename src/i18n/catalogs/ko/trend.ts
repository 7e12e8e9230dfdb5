import type { trend as source } from '../en/trend';
import type { Translated } from '../translated';

export const trend: Translated<typeof source> = {
  trend: {
    title: '추이',
    belowFrom: '이론 화료율은 {{discardCount}}순부터 {{threshold}}% 미만',
    alreadyBelow: '이론 화료율은 이미 {{threshold}}% 미만',
    neverBelow: '이론 화료율은 끝까지 {{threshold}}% 이상',
    lastChance: '마지막 기회는 {{discardCount}}순',
    noChance: '이번 국에는 가능성이 없습니다',
    assumptions: {
      tenpai: '화료패 {{tileCount}}장이 계속 안 보이고 상대의 상태도 그대로일 때.',
      iishanten: '유효패 {{tileCount}}장이 계속 안 보일 때.',
      target: '목표패 {{tileCount}}장이 계속 안 보일 때.',
    },
    chartSummary: '순목에 따른 {{title}} 꺾은선 그래프. 값은 아래 표에 있습니다.',
    discards: '순목',
    now: '지금',
    firstBelow: '처음으로 오리 기준 미만',
    inPoints: '이 손패 그대로일 때 기대 점수로는',
    inRankPoints: '이 손패 그대로일 때 순위점으로는',
    pushThrough: '{{discardCount}}순까지 밀기',
    pushToEnd: '마지막까지 밀기',
    foldNow: '지금은 오리가 유리',
    notClearlyBetter: '밀기가 뚜렷이 유리하지 않음',
    rule: '설정에서 정한 나의 오리 기준입니다',
    lastingDrop: '{{crossing}}. 다시 올랐다가 {{discardCount}}순부터는 계속 미만',
    ruleLegend: '오리 기준 {{threshold}}%',
    drawsLeft: '남은\n쯔모',
    verdictNow: '지금: {{verdict}}',
    advanceChance: '진행 확률',
  },
};
