import type { trend as source } from '../en/trend';
import type { Translated } from '../translated';

export const trend: Translated<typeof source> = {
  trend: {
    title: '走勢',
    belowFrom: '第{{discardCount}}打起低於{{threshold}}%',
    alreadyBelow: '已經低於{{threshold}}%',
    neverBelow: '始終不低於{{threshold}}%',
    lastChance: '最後的機會在第{{discardCount}}打',
    noChance: '本局已經沒有機會',
    assumptions: {
      tenpai: '假設{{tileCount}}張和了牌一直未現，且對手狀態不變。',
      iishanten: '假設{{tileCount}}張進張一直未現。',
      target: '假設{{tileCount}}張目標牌一直未現。',
    },
    pushLimits: {
      through: '期望點數：到第{{discardCount}}打為止進攻更優。',
      toEnd: '期望點數：直到最後一打都是進攻更優。',
      notNow: '期望點數：現在進攻並不明顯優於棄和。',
    },
    chartSummary: '折線圖：{{title}}隨捨牌數的變化。數值見下表。',
    discards: '捨牌',
    now: '現在',
    firstBelow: '首次低於棄和線',
  },
};
