import type { saved as source } from '../en/saved';
import type { Translated } from '../translated';

export const saved: Translated<typeof source> = {
  saved: {
    empty: '还没有保存的局面，可以在计算页保存。',
    openCalculator: '打开计算页',
    rowHint: '在计算页打开',
    menu: '更多操作',
    edit: '编辑名称和备注',
    deleteTitle: '删除这个局面？',
    deleteMessage: '删除后无法恢复。',
    newerRecords: '较新版本保存的局面（{{recordCount}}个）仍然保留，更新应用后即可打开。',
  },
  saveForm: {
    title: '保存局面',
    name: '名称',
    note: '备注（选填）',
    notePlaceholder: '你是怎么决定的？为什么？',
    update: '更新',
    saveAsNew: '另存为新局面',
    emptyName: '请输入名称。',
    tooLong: '请勿超过{{maxLength}}个字符。',
    listFull: '已达到{{max}}个局面的上限。删除一个后才能再保存。',
  },
  errors: {
    writeFailed: '无法保存',
    draftWriteFailed: '暂时无法记录输入内容，关闭应用后会丢失。',
    invalidDraft: '无法读取上次的输入，已从默认值开始。',
    readFailed: '无法读取已存数据。数据未被改动，请重启应用后再试。',
    invalidSettings: '部分设置无法读取，已恢复为默认值。',
    invalidHistory: '无法读取本局的打牌记录。',
    allSituationsInvalid: '无法读取已保存的局面。',
    someSituationsInvalid: '部分局面无法读取，未列入列表。',
  },
};
