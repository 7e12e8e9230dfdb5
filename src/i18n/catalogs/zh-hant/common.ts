import type { common as source } from '../en/common';
import type { Translated } from '../translated';

export const common: Translated<typeof source> = {
  common: {
    back: '返回',
    cancel: '取消',
    delete: '刪除',
    dismiss: '關閉',
    done: '完成',
    save: '儲存',
    undo: '復原',
  },
  tabs: { calculator: '計算', hand: '手牌', saved: '已儲存', settings: '設定' },
  stepper: { decrease: '減少{{label}}', increase: '增加{{label}}', gridHint: '開啟數字清單' },
  replacements: {
    reset: '已重設',
    clear: '已清空所有牌',
    nextRound: '已進入下一局',
    paste: '已取代局面',
    load: '已載入',
  },
  textField: { tooLong: '文字過長，未能輸入。' },
  unsavedText: { title: '不儲存就離開？', message: '輸入的內容將會遺失。', confirm: '離開' },
  errorScreen: {
    title: '出了點問題',
    message: '如果再次發生，請重設輸入。已儲存的局面和設定不受影響。',
    retry: '重試',
    reset: '重設輸入',
  },
};
