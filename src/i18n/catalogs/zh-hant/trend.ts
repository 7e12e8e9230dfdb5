import type { trend as source } from '../en/trend';
import type { Translated } from '../translated';

export const trend: Translated<typeof source> = {
  trend: {
    title: '走勢',
    belowFrom: '最終和牌率從第{{discardCount}}打起低於{{threshold}}%',
    alreadyBelow: '最終和牌率已經低於{{threshold}}%',
    neverBelow: '最終和牌率始終不低於{{threshold}}%',
    lastChance: '最後的機會在第{{discardCount}}打',
    noChance: '本局已經沒有機會',
    assumptions: {
      tenpai: '假設{{tileCount}}張和了牌一直未現，且對手狀態不變。',
      iishanten: '假設{{tileCount}}張進張一直未現。',
      target: '假設{{tileCount}}張目標牌一直未現。',
    },
    chartSummary: '折線圖：{{title}}隨捨牌數的變化。數值見下表。',
    discards: '捨牌',
    now: '現在',
    firstBelow: '首次低於棄和線',
    inPoints: '保持這手牌，按期望點數',
    inRankPoints: '保持這手牌，按順位點',
    pushThrough: '進攻到第{{discardCount}}打',
    pushToEnd: '進攻到最後一打',
    foldNow: '現在棄和更優',
    notClearlyBetter: '進攻並不明顯更優',
    rule: '這是你在設定裡定的棄和線',
    lastingDrop: '{{crossing}}；之後回升，第{{discardCount}}打起持續低於',
    ruleLegend: '棄和線 {{threshold}}%',
    drawsLeft: '剩餘\n摸牌',
    verdictNow: '現在：{{verdict}}',
    advanceChance: '進張機率',
  },
};
