import type { review as source } from '../en/review';
import type { Translated } from '../translated';

export const review: Translated<typeof source> = {
  review: {
    title: '복기',
    bestDiscards: '최선의 타패',
    ofTotal: '/ {{decisionCount}}',
    summary: '{{decisionCount}}타 중 {{bestCount}}타가 최선',
    lostPoints: '기댓값 손실',
    lostRankPoints: '순위점 손실',
    pending: '복기 중…',
    pushed: '밀기',
    folded: '오리',
    turn: '{{discardCount}}순',
    turnHint: '이 상황을 엽니다',
    method: '각 타패는 당시 입력된 정보로 평가합니다. 100점 이내의 차이는 최선으로 봅니다.',
    save: '이 국 저장',
    emptyTitle: '아직 타패가 없습니다',
    emptyMessage: '손패 탭에서 타패하면 여기에서 최선의 선택과 비교할 수 있습니다.',
    openHand: '손패 탭 열기',
    played: '실제 타패',
    handRisks: '손패와 방총률',
    otherPlans: '다른 후보',
    knownTable: '당시의 정보',
    previous: '이전 타패',
    next: '다음 타패',
  },
};
