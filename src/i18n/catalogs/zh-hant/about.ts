import type { about as source } from '../en/about';
import type { Translated } from '../translated';

export const about: Translated<typeof source> = {
  about: {
    title: '關於',
    appName: '麻將機率計算',
    version: '版本 {{version}}',
    tagline: '完全離線。無廣告、無內購、不收集資料。',
    formulas: {
      title: '代入目前數字的公式',
      intro: '以下步驟使用計算頁目前的輸入。C(a,\u00A0b) 是從 a 張牌中選 b 張的組合數。',
      steps: {
        draws: {
          title: '剩餘摸牌（n）',
          text: 'B 是70張牌山中屬於你的部分：東家和南家18次，西家和北家17次。每開一次槓，牌山少一張。t 是你的捨牌數，s 是鳴牌增加的摸牌減去失去的摸牌。n 不小於0，也不超過莊家的摸牌次數。',
        },
        unseen: {
          title: '未見牌（N）',
          text: '136張減去手牌13張和寶牌指示牌，剩122張。每巡多見4張，每次槓（共 q 次）也多見4張。',
        },
        manualUnseen: { title: '未見牌（N）', text: '這是你手動輸入的張數。' },
        tsumo: { title: '自摸', text: 'n 次摸牌中，至少摸到 K 張和了牌之一的機率。' },
        effectiveDraws: {
          title: '和牌機會（m）',
          text: '自己的摸牌加上對手打出的牌。R 是三家打出率之和，僅自摸時為0。結果四捨五入。',
        },
        raw: { title: '合計', text: '用 m 張牌代入同一公式，即沒人先和牌時的機率。' },
        ron: { title: '榮和', text: '合計減去自摸。先相減再四捨五入，所以末位可能不同。' },
        net: {
          title: '最終和牌率',
          text: 'hit(i) 是 i 巡後的合計。S(i) 是到那時還沒有對手和牌的機率：每巡乘上各家的「1 − 和牌率」。最後一欄是第 i 巡增加的部分。',
        },
        dealIn: { title: '每打放銃率', text: '打一張普通的牌而放銃的機率。d 是對各家的放銃率。' },
        iishanten: { title: '聽牌率', text: '摸到 A 張進張之一，且還留有一次摸牌用來和牌的機率。' },
        target: {
          title: '摸到目標牌的機率',
          text: '用1減去 A 張目標牌摸不夠的機率。j 是小於需要張數的每個張數。',
        },
      },
    },
    roundModel: {
      title: '攻守如何判斷',
      entries: [
        {
          title: '推算整局',
          text: '另一個模型逐巡推算：你和牌、你放銃、他家和牌或流局。它有自己的常數，不受設定中係數的影響。',
        },
        {
          title: '換算成點數',
          text: '每種結局按收支加權：含裏寶牌和一發的自家打點、對手的平均打點、立直棒和流局罰符。',
        },
        {
          title: '結論',
          text: '進攻多出200點以上就是「進攻」。否則，能打現物或場上沒有威脅時可以先觀望。其餘情況下，棄和多出200點以上是「棄和」，介於兩者之間是「相差不大」。',
        },
      ],
    },
    surprises: {
      title: '可能讓你意外的結果',
      entries: [
        {
          title: '走勢中的最終和牌率可能上升',
          text: '走勢假設你的牌一直未現。越往後，它們在未見牌中的比例越高；面對立直時，這可能超過少摸一次的影響。',
        },
        {
          title: '尾巡的立直可能提高最終和牌率',
          text: '立直的對手無法扣住你的和了牌。所剩巡數不多時，這比對手先和牌的影響更大。',
        },
        { title: '沒有和了牌時放銃率仍在', text: '聽的牌沒了，並不會讓你打出的牌更安全。' },
      ],
    },
    accuracy: {
      title: '準確度',
      entries: [
        {
          title: '與實戰對比',
          text: '在高水準線上對局公開統計的48種聽牌局面中，攻守判斷的和牌率平均誤差不到2個百分點，其中一半局面用於調校。最終和牌率的誤差約7個百分點，有人立直時多半偏高。期望點數未經實戰驗證。',
        },
        { title: '公式', text: '14種局面各洗牌模擬100萬次，每項機率都在抽樣誤差內吻合。' },
        {
          title: '係數',
          text: '在簡單電腦玩家的10萬局中，預設值只是大致相符：危險對手的和牌，以及多數對手打出和了牌，都比預設值多，放銃則較少。請把最終和牌率當作參考。',
        },
      ],
    },
    limits: {
      title: '未考慮的因素',
      entries: [
        { title: '整場局勢', text: '順位、本場和連莊。臨近終局時，它們可能比點數更重要。' },
        { title: '之後的選擇', text: '換聽、鳴牌聽牌，以及進攻後再棄和。棄和假設安全牌足夠。' },
        { title: '役與讀牌', text: '本 App 不檢查役，也不讀對手的捨牌。每張未見牌的機率視為相同。' },
      ],
    },
    glossary: {
      title: '術語表',
      entries: [
        { title: '聽牌', text: '只差一張就能和牌。' },
        { title: '向聽、一向聽', text: '離聽牌還需要幾張有效牌。一向聽是差一張。' },
        { title: '進張', text: '能讓手牌前進一步的未見牌。' },
        { title: '自摸、榮和', text: '用自己摸的牌和牌，或用對手打出的牌和牌。' },
        { title: '放銃', text: '打出的牌讓對手和牌。' },
        { title: '立直、默聽', text: '支付1,000點宣告門清聽牌，或不宣告。' },
        { title: '振聽', text: '自己打過任何一種和了牌，因此所有和了牌都不能榮和。' },
        { title: '進攻、棄和', text: '繼續爭取和牌，或放棄手牌只打安全牌。' },
        { title: '吃、碰、槓', text: '組成順子、刻子或槓子的鳴牌。' },
        { title: '筋', text: '根據對手的捨牌，可知不會放銃給兩面聽的牌。' },
        { title: '役、番、符', text: '役是和牌必需的牌型或條件。番和符決定點數。' },
      ],
    },
    privacy: {
      title: '隱私與公平對局',
      entries: [
        {
          title: '你的資料',
          text: '本 App 不傳送任何內容，也不要求權限。手機內建的備份可能包含已儲存的局面。',
        },
        { title: '段位戰', text: '在段位戰中使用前，請先確認平臺對外部工具的規定。' },
      ],
    },
    credits: {
      title: '致謝',
      entries: [
        {
          title: '公開統計',
          text: 'chienshyong/houou-statistics、jan-nikki/mahjong-analysis、EndlessCheng/mahjong-helper，以及 Satoshi Kobayashi 的鳳凰桌統計。',
        },
        {
          title: '字型與圖示',
          text: 'Manrope（The Manrope Project Authors）和牌面所用的 Yuji Syuku（The Yuji Project Authors）採用 SIL Open Font License 1.1。圖示來自 Lucide，採用 ISC License。',
        },
      ],
    },
  },
};
