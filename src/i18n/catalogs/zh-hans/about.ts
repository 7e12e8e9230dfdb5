import type { about as source } from '../en/about';
import type { Translated } from '../translated';

export const about: Translated<typeof source> = {
  about: {
    title: '关于',
    appName: '麻将概率计算',
    version: '版本 {{version}}',
    tagline: '完全离线。无广告、无内购、不收集数据。',
    formulas: {
      title: '代入当前数字的公式',
      intro: '以下步骤使用计算页当前的输入。C(a,\u00A0b) 是从 a 张牌中选 b 张的组合数。',
      steps: {
        draws: {
          title: '剩余摸牌（n）',
          text: 'B 是70张牌山中属于你的部分：东家和南家18次，西家和北家17次。每开一次杠，牌山少一张。t 是你的舍牌数，s 是鸣牌增加的摸牌减去失去的摸牌。n 不小于0，也不超过庄家的摸牌次数。',
        },
        unseen: {
          title: '未见牌（N）',
          text: '136张减去手牌13张和宝牌指示牌，剩122张。每巡多见4张，每次杠（共 q 次）也多见4张。',
        },
        manualUnseen: { title: '未见牌（N）', text: '这是你手动输入的张数。' },
        tsumo: { title: '自摸', text: 'n 次摸牌中，至少摸到 K 张和了牌之一的概率。' },
        effectiveDraws: {
          title: '和牌机会（m）',
          text: '自己的摸牌加上对手打出的牌。R 是三家打出率之和，仅自摸时为0。结果四舍五入。',
        },
        raw: { title: '合计', text: '用 m 张牌代入同一公式，即没人先和牌时的概率。' },
        ron: { title: '荣和', text: '合计减去自摸。先相减再四舍五入，所以末位可能不同。' },
        net: {
          title: '最终和牌率',
          text: 'hit(i) 是 i 巡后的合计。S(i) 是到那时还没有对手和牌的概率：每巡乘上各家的“1 − 和牌率”。最后一列是第 i 巡增加的部分。',
        },
        dealIn: { title: '每打放铳率', text: '打一张普通的牌而放铳的概率。d 是对各家的放铳率。' },
        iishanten: { title: '听牌率', text: '摸到 A 张进张之一，且还留有一次摸牌用来和牌的概率。' },
        target: {
          title: '摸到目标牌的概率',
          text: '用1减去 A 张目标牌摸不够的概率。j 是小于需要张数的每个张数。',
        },
      },
    },
    roundModel: {
      title: '攻守如何判断',
      entries: [
        {
          title: '推算整局',
          text: '另一个模型逐巡推算：你和牌、你放铳、他家和牌或流局。它有自己的常数，不受设置中系数的影响。',
        },
        {
          title: '换算成点数',
          text: '每种结局按收支加权：含里宝牌和一发的自家打点、对手的平均打点、立直棒和流局罚符。',
        },
        {
          title: '结论',
          text: '进攻多出200点以上就是“进攻”。否则，能打现物或场上没有威胁时可以先观望。其余情况下，弃和多出200点以上是“弃和”，介于两者之间是“相差不大”。',
        },
      ],
    },
    surprises: {
      title: '可能让你意外的结果',
      entries: [
        {
          title: '走势中的最终和牌率可能上升',
          text: '走势假设你的牌一直未现。越往后，它们在未见牌中的比例越高；面对立直时，这可能超过少摸一次的影响。',
        },
        {
          title: '尾巡的立直可能提高最终和牌率',
          text: '立直的对手无法扣住你的和了牌。所剩巡数不多时，这比对手先和牌的影响更大。',
        },
        { title: '没有和了牌时放铳率仍在', text: '听的牌没了，并不会让你打出的牌更安全。' },
      ],
    },
    accuracy: {
      title: '准确度',
      entries: [
        {
          title: '与实战对比',
          text: '在高水平网络对局公开统计的48种听牌局面中，攻守判断的和牌率平均误差不到2个百分点，其中一半局面用于调校。最终和牌率的误差约7个百分点，有人立直时多半偏高。期望点数未经实战验证。',
        },
        { title: '公式', text: '14种局面各洗牌模拟100万次，每项概率都在抽样误差内吻合。' },
        {
          title: '系数',
          text: '在简单电脑玩家的10万局中，默认值只是大致相符：危险对手的和牌，以及多数对手打出和了牌，都比默认值多，放铳则较少。请把最终和牌率当作参考。',
        },
      ],
    },
    limits: {
      title: '未考虑的因素',
      entries: [
        { title: '整场局势', text: '顺位、本场和连庄。临近终局时，它们可能比点数更重要。' },
        { title: '之后的选择', text: '换听、鸣牌听牌，以及进攻后再弃和。弃和假设安全牌足够。' },
        { title: '役与读牌', text: '本应用不检查役，也不读对手的舍牌。每张未见牌的概率视为相同。' },
      ],
    },
    glossary: {
      title: '术语表',
      entries: [
        { title: '听牌', text: '只差一张就能和牌。' },
        { title: '向听、一向听', text: '离听牌还需要几张有效牌。一向听是差一张。' },
        { title: '进张', text: '能让手牌前进一步的未见牌。' },
        { title: '自摸、荣和', text: '用自己摸的牌和牌，或用对手打出的牌和牌。' },
        { title: '放铳', text: '打出的牌让对手和牌。' },
        { title: '立直、默听', text: '支付1,000点宣告门清听牌，或不宣告。' },
        { title: '振听', text: '自己打过任何一种和了牌，因此所有和了牌都不能荣和。' },
        { title: '进攻、弃和', text: '继续争取和牌，或放弃手牌只打安全牌。' },
        { title: '吃、碰、杠', text: '组成顺子、刻子或杠子的鸣牌。' },
        { title: '筋', text: '根据对手的舍牌，可知不会放铳给两面听的牌。' },
        { title: '役、番、符', text: '役是和牌必需的牌型或条件。番和符决定点数。' },
      ],
    },
    privacy: {
      title: '隐私与公平对局',
      entries: [
        {
          title: '你的数据',
          text: '本应用不发送任何内容，也不申请权限。手机自带的备份可能包含已保存的局面。',
        },
        { title: '段位战', text: '在段位战中使用前，请先确认平台对外部工具的规定。' },
      ],
    },
    credits: {
      title: '致谢',
      entries: [
        {
          title: '公开统计',
          text: 'chienshyong/houou-statistics、jan-nikki/mahjong-analysis、EndlessCheng/mahjong-helper，以及 Satoshi Kobayashi 的凤凰桌统计。',
        },
        {
          title: '字体与图标',
          text: 'Manrope（The Manrope Project Authors）和牌面所用的 Yuji Syuku（The Yuji Project Authors）采用 SIL Open Font License 1.1。图标来自 Lucide，采用 ISC License。',
        },
      ],
    },
  },
};
