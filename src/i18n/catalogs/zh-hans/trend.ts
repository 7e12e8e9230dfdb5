import type { trend as source } from '../en/trend';
import type { Translated } from '../translated';

export const trend: Translated<typeof source> = {
  trend: {
    title: '走势',
    belowFrom: '理论和牌率从第{{discardCount}}巡起低于{{threshold}}%',
    alreadyBelow: '理论和牌率已经低于{{threshold}}%',
    neverBelow: '理论和牌率始终不低于{{threshold}}%',
    lastChance: '最后的机会在第{{discardCount}}巡',
    noChance: '本局已经没有机会',
    assumptions: {
      tenpai: '假设{{tileCount}}张和了牌一直未现，且对手状态不变。',
      iishanten: '假设{{tileCount}}张进张一直未现。',
      target: '假设{{tileCount}}张目标牌一直未现。',
    },
    chartSummary: '折线图：{{title}}随巡目的变化。数值见下表。',
    discards: '巡目',
    now: '现在',
    firstBelow: '首次低于弃和线',
    inPoints: '保持这手牌，按期望点数',
    inRankPoints: '保持这手牌，按顺位点',
    pushThrough: '进攻到第{{discardCount}}巡',
    pushToEnd: '进攻到最后一巡',
    foldNow: '现在弃和更优',
    notClearlyBetter: '进攻并不明显更优',
    rule: '这是你在设置里定的弃和线',
    lastingDrop: '{{crossing}}；之后回升，第{{discardCount}}巡起持续低于',
    ruleLegend: '弃和线 {{threshold}}%',
    drawsLeft: '剩余\n摸牌',
    verdictNow: '现在：{{verdict}}',
    advanceChance: '进张概率',
  },
};
