import type { trend as source } from '../en/trend';
import type { Translated } from '../translated';

export const trend: Translated<typeof source> = {
  trend: {
    title: '推移',
    belowFrom: '理論和了率は{{discardCount}}巡目から{{threshold}}%未満',
    alreadyBelow: '理論和了率はすでに{{threshold}}%未満',
    neverBelow: '理論和了率は最後まで{{threshold}}%以上',
    lastChance: '可能性があるのは{{discardCount}}巡目まで',
    noChance: 'この局はもう可能性がありません',
    assumptions: {
      tenpai: '和了牌{{tileCount}}枚が見えないまま、相手の状態も変わらない場合。',
      iishanten: '受け入れ{{tileCount}}枚が見えないままの場合。',
      target: '欲しい牌{{tileCount}}枚が見えないままの場合。',
    },
    chartSummary: '巡目ごとの{{title}}の折れ線グラフ。数値は下の表にあります。',
    discards: '巡目',
    now: '現在',
    firstBelow: '初めてオリ基準を下回る行',
    inPoints: 'この手のままなら、期待値では',
    inRankPoints: 'この手のままなら、順位点では',
    pushThrough: '{{discardCount}}巡目まで押し',
    pushToEnd: '最後の1打まで押し',
    foldNow: '今はオリが有利',
    notClearlyBetter: '押し有利とは言えません',
    rule: '設定で決めた自分のオリ基準です',
    lastingDrop: '{{crossing}}。一度戻り、{{discardCount}}巡目からは下回ったまま',
    ruleLegend: 'オリ基準 {{threshold}}%',
    drawsLeft: '残り\nツモ',
    verdictNow: '現在：{{verdict}}',
    advanceChance: '手が進む確率',
  },
};
