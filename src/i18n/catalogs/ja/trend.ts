import type { trend as source } from '../en/trend';
import type { Translated } from '../translated';

export const trend: Translated<typeof source> = {
  trend: {
    title: '推移',
    belowFrom: '{{discardCount}}打目から{{threshold}}%未満',
    alreadyBelow: 'すでに{{threshold}}%未満',
    neverBelow: '最後まで{{threshold}}%以上',
    lastChance: '可能性があるのは{{discardCount}}打目まで',
    noChance: 'この局はもう可能性がありません',
    assumptions: {
      tenpai: '和了牌{{tileCount}}枚が見えないまま、相手の状態も変わらない場合。',
      iishanten: '受け入れ{{tileCount}}枚が見えないままの場合。',
      target: '欲しい牌{{tileCount}}枚が見えないままの場合。',
    },
    pushLimits: {
      through: '期待値：{{discardCount}}打目までは押し有利。',
      toEnd: '期待値：最後の1打まで押し有利。',
      notNow: '期待値：今は押しがはっきり有利とは言えません。',
    },
    chartSummary: '捨て牌数ごとの{{title}}の折れ線グラフ。数値は下の表にあります。',
    discards: '捨て牌',
    now: '現在',
    firstBelow: '初めてオリ基準を下回る行',
  },
};
