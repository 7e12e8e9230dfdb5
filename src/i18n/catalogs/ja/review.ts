import type { review as source } from '../en/review';
import type { Translated } from '../translated';

export const review: Translated<typeof source> = {
  review: {
    title: '振り返り',
    bestDiscards: '最善の打牌',
    ofTotal: '/ {{decisionCount}}',
    summary: '{{decisionCount}}打中{{bestCount}}打が最善',
    lostPoints: '期待値の損失',
    lostRankPoints: '順位点の損失',
    pending: '検討中…',
    pushed: '押し',
    folded: 'オリ',
    turn: '{{discardCount}}巡目',
    turnHint: 'この局面を開きます',
    method: '各打牌はその時点の入力で評価します。100点以内の差は最善とみなします。',
    save: 'この局を保存',
    emptyTitle: '打牌はまだありません',
    emptyMessage: '手牌タブで打牌すると、ここで最善の選択と比べられます。',
    openHand: '手牌タブを開く',
    played: '実際の打牌',
    handRisks: '手牌と放銃率',
    otherPlans: 'ほかの候補',
    knownTable: 'その時点の場況',
    previous: '前の打牌',
    next: '次の打牌',
  },
};
