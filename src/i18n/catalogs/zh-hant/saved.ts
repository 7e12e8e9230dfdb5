import type { saved as source } from '../en/saved';
import type { Translated } from '../translated';

export const saved: Translated<typeof source> = {
  saved: {
    empty: '還沒有儲存的局面，可以在計算頁儲存。',
    openCalculator: '開啟計算頁',
    rowHint: '在計算頁開啟',
    menu: '更多操作',
    edit: '編輯名稱和備註',
    deleteTitle: '刪除這個局面？',
    deleteMessage: '刪除後無法恢復。',
    newerRecords: '較新版本儲存的局面（{{recordCount}}個）仍然保留，更新 App 後即可開啟。',
  },
  saveForm: {
    title: '儲存局面',
    name: '名稱',
    note: '備註（選填）',
    notePlaceholder: '你是怎麼決定的？為什麼？',
    update: '更新',
    saveAsNew: '另存為新局面',
    emptyName: '請輸入名稱。',
    tooLong: '請勿超過{{maxLength}}個字元。',
    listFull: '已達到{{max}}個局面的上限。刪除一個後才能再儲存。',
  },
  errors: {
    writeFailed: '無法儲存',
    draftWriteFailed: '暫時無法記錄輸入內容，關閉 App 後會遺失。',
    invalidDraft: '無法讀取上次的輸入，已從預設值開始。',
    readFailed: '無法讀取已存資料。資料未被更動，請重新啟動 App 後再試。',
    invalidSettings: '部分設定無法讀取，已恢復為預設值。',
    invalidHistory: '無法讀取本局的打牌紀錄。',
    allSituationsInvalid: '無法讀取已儲存的局面。',
    someSituationsInvalid: '部分局面無法讀取，未列入清單。',
  },
};
