import type { saved as source } from '../en/saved';
import type { Translated } from '../translated';

export const saved: Translated<typeof source> = {
  saved: {
    empty: '저장한 상황이 아직 없습니다. 계산 화면에서 저장해 보세요.',
    openCalculator: '계산 화면 열기',
    rowHint: '계산 화면에서 엽니다',
    menu: '더 보기',
    edit: '이름과 메모 수정',
    deleteTitle: '이 상황을 삭제할까요?',
    deleteMessage: '삭제하면 되돌릴 수 없습니다.',
    newerRecords: '새 버전에서 저장한 상황({{recordCount}}건)은 보관 중입니다. 열려면 앱을 업데이트하세요.',
  },
  saveForm: {
    title: '상황 저장',
    name: '이름',
    note: '메모 (선택)',
    notePlaceholder: '어떻게 판단했고, 이유는 무엇인가요?',
    update: '덮어쓰기',
    saveAsNew: '새로 저장',
    emptyName: '이름을 입력하세요.',
    tooLong: '{{maxLength}}자 이내로 입력하세요.',
    listFull: '저장 한도인 {{max}}건에 도달했습니다. 하나를 삭제한 뒤 저장하세요.',
  },
  errors: {
    writeFailed: '저장하지 못했습니다',
    draftWriteFailed: '지금은 입력 내용을 기록할 수 없습니다. 앱을 닫으면 사라집니다.',
    invalidDraft: '지난 입력을 읽지 못해 기본값으로 시작합니다.',
    readFailed: '저장된 데이터를 읽지 못했습니다. 데이터는 그대로 있으니 앱을 다시 시작해 보세요.',
    invalidSettings: '읽지 못한 설정을 기본값으로 되돌렸습니다.',
    invalidHistory: '이 국의 타패 기록을 읽지 못했습니다.',
    allSituationsInvalid: '저장한 상황을 읽지 못했습니다.',
    someSituationsInvalid: '읽을 수 없는 상황이 있어 목록에서 제외했습니다.',
  },
};
