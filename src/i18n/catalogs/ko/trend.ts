import type { trend as source } from '../en/trend';
import type { Translated } from '../translated';

export const trend: Translated<typeof source> = {
  trend: {
    title: '추이',
    belowFrom: '{{discardCount}}타째부터 {{threshold}}% 미만',
    alreadyBelow: '이미 {{threshold}}% 미만',
    neverBelow: '끝까지 {{threshold}}% 이상',
    lastChance: '마지막 기회는 {{discardCount}}타째',
    noChance: '이번 국에는 가능성이 없습니다',
    assumptions: {
      tenpai: '화료패 {{tileCount}}장이 계속 안 보이고 상대의 상태도 그대로일 때.',
      iishanten: '유효패 {{tileCount}}장이 계속 안 보일 때.',
      target: '목표패 {{tileCount}}장이 계속 안 보일 때.',
    },
    pushLimits: {
      through: '기대 점수: {{discardCount}}타째까지는 밀기가 유리합니다.',
      toEnd: '기대 점수: 마지막까지 밀기가 유리합니다.',
      notNow: '기대 점수: 지금은 밀기가 뚜렷이 유리하지 않습니다.',
    },
    chartSummary: '버림패 수에 따른 {{title}} 꺾은선 그래프. 값은 아래 표에 있습니다.',
    discards: '버림패',
    now: '지금',
    firstBelow: '처음으로 오리 기준 미만',
  },
};
