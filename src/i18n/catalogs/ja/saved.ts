import type { saved as source } from '../en/saved';
import type { Translated } from '../translated';

export const saved: Translated<typeof source> = {
  saved: {
    empty: '保存した局面はまだありません。計算画面から保存できます。',
    openCalculator: '計算画面を開く',
    rowHint: '計算画面で開きます',
    handRowHint: '手牌タブで開きます',
    incompleteHand: '入力途中の手牌',
    playedTurns_one: '打牌履歴{{count}}巡',
    playedTurns_other: '打牌履歴{{count}}巡',
    readFailed: '保存した局面を開けませんでした。データは削除されていません。',
    menu: 'その他の操作',
    edit: '名前とメモを編集',
    deleteTitle: 'この局面を削除しますか？',
    deleteMessage: '削除すると元に戻せません。',
    newerRecords:
      '新しいバージョンで保存された局面（{{recordCount}}件）は保持されています。開くにはアプリを更新してください。',
  },
  saveForm: {
    title: '局面を保存',
    name: '名前',
    note: 'メモ（任意）',
    notePlaceholder: 'どう判断しましたか？その理由は？',
    update: '上書き保存',
    saveAsNew: '新規保存',
    added: '局面を保存しました',
    updated: '上書き保存しました',
    updateTarget: '上書き保存すると「{{name}}」（{{date}}）が置き換わります。',
    facts: {
      plan: '方針：{{plan}}',
      seat: '{{seat}}',
      melds_one: '{{count}}副露',
      melds_other: '{{count}}副露',
      calls_one: '鳴き{{count}}回',
      calls_other: '鳴き{{count}}回',
      seen: '場の牌{{tileCount}}枚',
      unseen: '見えていない牌{{tileCount}}枚',
    },
    emptyName: '名前を入力してください。',
    tooLong: '{{maxLength}}文字以内にしてください。',
    listFull: '保存できる上限の{{max}}件に達しています。どれかを削除してから保存してください。',
  },
  errors: {
    writeFailed: '保存できませんでした',
    draftWriteFailed: '入力内容を記録できません。アプリを閉じると失われます。',
    invalidDraft: '前回の入力を読み込めなかったため、初期状態で開始します。',
    readFailed:
      '保存データを読み込めませんでした。データはそのまま残っています。アプリを再起動してください。',
    invalidSettings: '読み込めなかった設定を初期値に戻しました。',
    invalidHistory: 'この局の打牌履歴を読み込めませんでした。',
    allSituationsInvalid: '保存した局面を読み込めませんでした。',
    someSituationsInvalid: '読み込めない局面があったため、一覧から除外しました。',
  },
};
