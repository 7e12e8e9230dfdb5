import type { review as source } from '../en/review';
import type { Translated } from '../translated';

export const review: Translated<typeof source> = {
  review: {
    title: '覆盤',
    bestDiscards: '最佳切牌',
    ofTotal: '/ {{decisionCount}}',
    summary: '{{decisionCount}}次切牌中{{bestCount}}次最佳',
    lostPoints: '期望損失',
    lostRankPoints: '順位點損失',
    pending: '正在覆盤…',
    pushed: '進攻',
    folded: '棄和',
    turn: '第{{discardCount}}巡',
    turnHint: '開啟這個局面',
    method: '每次切牌依當時已輸入的資訊評估，相差100點以內算作最佳。',
    save: '儲存本局',
    emptyTitle: '還沒有切牌紀錄',
    emptyMessage: '在手牌頁切牌後，可以在這裡與最佳打法比較。',
    openHand: '開啟手牌頁',
    played: '實際切牌',
    handRisks: '手牌與放銃率',
    otherPlans: '其他打法',
    knownTable: '當時的場況',
    previous: '上一巡',
    next: '下一巡',
  },
};
