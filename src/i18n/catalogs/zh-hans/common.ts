import type { common as source } from '../en/common';
import type { Translated } from '../translated';

export const common: Translated<typeof source> = {
  common: {
    back: '返回',
    cancel: '取消',
    delete: '删除',
    dismiss: '关闭',
    done: '完成',
    save: '保存',
    undo: '撤销',
  },
  tabs: { calculator: '计算', hand: '手牌', saved: '已保存', settings: '设置' },
  stepper: { decrease: '减少{{label}}', increase: '增加{{label}}', gridHint: '打开数字列表' },
  replacements: {
    reset: '已重置',
    clear: '已清空所有牌',
    nextRound: '已进入下一局',
    paste: '已替换局面',
    load: '已载入',
  },
  textField: { tooLong: '文本过长，未能输入。' },
  unsavedText: { title: '不保存就离开？', message: '输入的内容将会丢失。', confirm: '离开' },
  errorScreen: {
    title: '出了点问题',
    message: '如果再次发生，请重置输入。已保存的局面和设置不受影响。',
    retry: '重试',
    reset: '重置输入',
  },
};
