import type { common as source } from '../en/common';
import type { Translated } from '../translated';

export const common: Translated<typeof source> = {
  common: {
    back: '뒤로',
    cancel: '취소',
    delete: '삭제',
    dismiss: '닫기',
    done: '완료',
    save: '저장',
    undo: '되돌리기',
  },
  tabs: { calculator: '계산', hand: '손패', saved: '저장됨', settings: '설정' },
  stepper: { decrease: '{{label}} 줄이기', increase: '{{label}} 늘리기', gridHint: '숫자 목록을 엽니다' },
  replacements: {
    reset: '초기화했습니다',
    clear: '패를 지웠습니다',
    nextRound: '다음 국입니다',
    paste: '상황을 바꿨습니다',
    load: '불러옴',
  },
  textField: { tooLong: '텍스트가 너무 길어서 입력되지 않았습니다.' },
  unsavedText: { title: '저장하지 않고 나갈까요?', message: '입력한 내용이 사라집니다.', confirm: '나가기' },
  errorScreen: {
    title: '문제가 발생했습니다',
    message: '반복되면 입력을 초기화하세요. 저장한 상황과 설정은 그대로 남습니다.',
    retry: '다시 시도',
    reset: '입력 초기화',
  },
};
