import type { trend as source } from '../en/trend';
import type { Translated } from '../translated';

export const trend: Translated<typeof source> = {
  trend: {
    title: '走勢',
    belowFrom: '理論和牌率從第{{discardCount}}巡起低於{{threshold}}%',
    alreadyBelow: '理論和牌率已經低於{{threshold}}%',
    neverBelow: '理論和牌率始終不低於{{threshold}}%',
    lastChance: '最後的機會在第{{discardCount}}巡',
    noChance: '本局已經沒有機會',
    assumptions: {
      tenpai: '假設{{tileCount}}張和了牌一直未現，且對手狀態不變。',
      iishanten: '假設{{tileCount}}張進張一直未現。',
      target: '假設{{tileCount}}張目標牌一直未現。',
    },
    chartSummary: '折線圖：{{title}}隨巡目的變化。數值見下表。',
    discards: '巡目',
    now: '現在',
    firstBelow: '首次低於棄和線',
    inPoints: '保持這手牌，依期望點數',
    inRankPoints: '保持這手牌，依順位點',
    pushThrough: '進攻到第{{discardCount}}巡',
    pushToEnd: '進攻到最後一巡',
    foldNow: '現在棄和較好',
    notClearlyBetter: '進攻沒有明顯優勢',
    rule: '這是你在設定裡定的棄和線',
    lastingDrop: '{{crossing}}；之後回升，第{{discardCount}}巡起持續低於',
    ruleLegend: '棄和線 {{threshold}}%',
    drawsLeft: '剩餘\n摸牌',
    verdictNow: '現在：{{verdict}}',
    advanceChance: '進張機率',
  },
};
