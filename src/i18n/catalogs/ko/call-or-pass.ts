import type { callOrPass as source } from '../en/call-or-pass';
import type { Translated } from '../translated';

export const callOrPass: Translated<typeof source> = {
  callOrPass: {
    title: '후로 판단',
    pass: '패스',
    passValue: '패스 기댓값 {{value}}',
    prompt: '울었다면 그 줄을 누르세요.',
    sections: {
      winning: '화료형이 되는 패',
      advancing: '샹텐이 줄어듦',
      other: '샹텐이 줄지 않음',
      kan: '깡은 평가하지 않습니다',
    },
    kinds: { chi: '치', pon: '퐁', openKan: '대명깡', closedKan: '안깡', addedKan: '가깡' },
    keepsRedFive: '적5 남김',
    verdicts: { call: '후로 +{{margin}}', pass: '패스 +{{margin}}', close: '박빙', ron: '론 가능' },
    kanTitle: '깡 선언',
    discarderQuestion: '누가 버렸나요?',
    calledRedFive: '버려진 5가 적5',
    newIndicator: '새 도라 표시패',
    skip: '나중에',
    noCall: '울 수 없습니다',
    causes: {
      incompleteHand: '먼저 13장을 입력하세요.',
      discardPending: '내 차례입니다. 먼저 한 장을 버리세요.',
      replacementPending: '먼저 영상패를 입력하세요.',
      inRiichi: '리치 중에는 울 수 없습니다.',
      lastTile: '마지막 버림패는 울 수 없습니다.',
      noMeld: '이 손패로 치, 퐁, 깡을 할 수 있는 패가 없습니다.',
    },
  },
};
