import type { review as source } from '../en/review';
import type { Translated } from '../translated';

export const review: Translated<typeof source> = {
  review: {
    title: '复盘',
    bestDiscards: '最佳切牌',
    ofTotal: '/ {{decisionCount}}',
    summary: '{{decisionCount}}次切牌中{{bestCount}}次最佳',
    lostPoints: '期望损失',
    lostRankPoints: '顺位点损失',
    pending: '正在复盘…',
    pushed: '进攻',
    folded: '弃和',
    turn: '第{{discardCount}}巡',
    turnHint: '打开这个局面',
    method: '每次切牌按当时已输入的信息评估，相差100点以内算作最佳。',
    save: '保存本局',
    emptyTitle: '还没有切牌记录',
    emptyMessage: '在手牌页切牌后，可以在这里与最佳打法比较。',
    openHand: '打开手牌页',
    played: '实际切牌',
    handRisks: '手牌与放铳率',
    otherPlans: '其他打法',
    knownTable: '当时的场况',
    previous: '上一巡',
    next: '下一巡',
  },
};
