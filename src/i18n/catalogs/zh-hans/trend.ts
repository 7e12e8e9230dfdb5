import type { trend as source } from '../en/trend';
import type { Translated } from '../translated';

export const trend: Translated<typeof source> = {
  trend: {
    title: '走势',
    belowFrom: '第{{discardCount}}打起低于{{threshold}}%',
    alreadyBelow: '已经低于{{threshold}}%',
    neverBelow: '始终不低于{{threshold}}%',
    lastChance: '最后的机会在第{{discardCount}}打',
    noChance: '本局已经没有机会',
    assumptions: {
      tenpai: '假设{{tileCount}}张和了牌一直未现，且对手状态不变。',
      iishanten: '假设{{tileCount}}张进张一直未现。',
      target: '假设{{tileCount}}张目标牌一直未现。',
    },
    pushLimits: {
      through: '期望点数：到第{{discardCount}}打为止进攻更优。',
      toEnd: '期望点数：直到最后一打都是进攻更优。',
      notNow: '期望点数：现在进攻并不明显优于弃和。',
    },
    chartSummary: '折线图：{{title}}随舍牌数的变化。数值见下表。',
    discards: '舍牌',
    now: '现在',
    firstBelow: '首次低于弃和线',
  },
};
