import type { common as source } from '../en/common';
import type { Translated } from '../translated';

export const common: Translated<typeof source> = {
  common: {
    back: '戻る',
    cancel: 'キャンセル',
    delete: '削除',
    dismiss: '閉じる',
    done: '完了',
    save: '保存',
    undo: '戻す',
  },
  tabs: { calculator: '計算', hand: '手牌', saved: '保存済み', settings: '設定' },
  stepper: { decrease: '{{label}}を減らす', increase: '{{label}}を増やす', gridHint: '数字の一覧を開きます' },
  replacements: {
    reset: 'リセットしました',
    clear: '牌を消去しました',
    nextRound: '次の局に進みました',
    paste: '局面を置換しました',
    load: '読込完了',
  },
  textField: { tooLong: 'テキストが長すぎるため、入力されませんでした。' },
  unsavedText: {
    title: '保存せずに戻りますか？',
    message: '入力した内容は失われます。',
    confirm: '保存せずに戻る',
  },
  errorScreen: {
    title: '問題が発生しました',
    message: '繰り返す場合は入力をリセットしてください。保存した局面と設定はそのまま残ります。',
    retry: 'もう一度試す',
    reset: '入力をリセット',
  },
};
