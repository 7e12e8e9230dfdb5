export const about = {
  about: {
    title: 'About',
    appName: 'Mahjong Odds Calculator',
    version: 'Version {{version}}',
    tagline: 'Offline. No ads, no purchases, no data collected.',
    formulas: {
      title: 'The formulas, with your numbers',
      intro:
        'These steps use what is in the calculator now. C(a,\u00A0b) is the number of ways to choose b tiles from a.',
      steps: {
        draws: {
          title: 'Draws left (n)',
          text: 'B is your share of the 70-tile wall: 18 draws for East and South, 17 for West and North. Each kan shortens the wall by a tile. t is your discards, and s the draws gained minus those lost to calls. n is never below 0 or above the dealer’s share.',
        },
        unseen: {
          title: 'Unseen tiles (N)',
          text: '136 tiles, less your 13 and the dora indicator, leave 122. Each turn shows four more, and so does each of the q kans.',
        },
        manualUnseen: { title: 'Unseen tiles (N)', text: 'You set this count yourself.' },
        tsumo: {
          title: 'Tsumo',
          text: 'The chance that your n draws hold at least one of your K winning tiles.',
        },
        effectiveDraws: {
          title: 'Tiles you can win on (m)',
          text: 'Your draws, plus the tiles opponents let go. R is the sum of their three release values, or 0 for Tsumo only. Halves round up.',
        },
        raw: {
          title: 'Raw total',
          text: 'The same formula over m tiles: your chance if nobody else could win first.',
        },
        ron: {
          title: 'Ron',
          text: 'Raw total minus tsumo. It is taken before rounding, so the last digit can differ.',
        },
        net: {
          title: 'Net win rate',
          text: 'hit(i) is the raw total after i turns. S(i) is the chance that no opponent has won by then: 1 − hazard for each of them, each turn. The last column is what turn i adds to Net.',
        },
        dealIn: {
          title: 'Deal-in per discard',
          text: 'The chance that an average discard deals in to anyone. d is each opponent’s deal-in value.',
        },
        iishanten: {
          title: 'Tenpai chance',
          text: 'The chance of drawing one of your A acceptance tiles with a draw still left to win on.',
        },
        target: {
          title: 'Target chance',
          text: 'One minus the chance of drawing too few of your A target tiles. j is each count below the one you need.',
        },
      },
    },
    roundModel: {
      title: 'How push or fold is decided',
      entries: [
        {
          title: 'The whole round',
          text: 'A second model plays the round out turn by turn: you win, you deal in, someone else wins, or the wall runs out. It has its own constants, so the coefficients in Settings don’t affect it.',
        },
        {
          title: 'Priced in points',
          text: 'Each ending is weighted by what it pays or costs: your hand’s value with ura dora and ippatsu, typical opponents’ hands, riichi sticks and the draw payment.',
        },
        {
          title: 'The verdict',
          text: 'Push means pushing is ahead by more than 200 points. Otherwise, a safe tile or a table with no threat lets you wait. Failing that, it is Fold when folding is ahead by more than 200, and Close call in between.',
        },
      ],
    },
    surprises: {
      title: 'Results that may surprise you',
      entries: [
        {
          title: 'Net can rise from one Trend row to the next',
          text: 'Trend assumes your tiles are still unseen. Later, the same tiles sit among fewer unseen ones, which against a riichi can outweigh the lost draw.',
        },
        {
          title: 'A late riichi can raise Net',
          text: 'A player in riichi can’t hold your winning tile back. With few turns left, that counts for more than their chance of winning first.',
        },
        {
          title: 'Deal-in risk stays with no winning tiles',
          text: 'A dead wait doesn’t make your discards any safer.',
        },
      ],
    },
    accuracy: {
      title: 'How accurate it is',
      entries: [
        {
          title: 'Against real games',
          text: 'On 48 published tenpai situations from strong online play, the push-or-fold win rate is off by under 2 percentage points on average; half of them were used to tune it. Net is off by about 7, mostly too high once anyone is in riichi. Expected points have not been checked against real games.',
        },
        {
          title: 'The formulas',
          text: 'In 14 situations, each shuffled and played out a million times, every rate on the card matched within sampling error.',
        },
        {
          title: 'The coefficients',
          text: 'In 100,000 rounds between simple computer players, the defaults held only roughly. Dangerous opponents won more often, and most opponents let more winning tiles go, than the defaults say; deal-ins were rarer. Treat Net as a guide.',
        },
      ],
    },
    limits: {
      title: 'What it leaves out',
      entries: [
        {
          title: 'The match',
          text: 'Placement, honba and dealer repeats. Near the end of a match they can matter more than points.',
        },
        {
          title: 'Later choices',
          text: 'Changing your wait, calling to reach tenpai, and folding after a push. Folding assumes you have enough safe tiles.',
        },
        {
          title: 'Yaku and reads',
          text: 'The app doesn’t check for a yaku or read opponents’ discards. Every unseen tile is treated as equally likely.',
        },
      ],
    },
    glossary: {
      title: 'Glossary',
      entries: [
        { title: 'Tenpai', text: 'One tile away from a winning hand.' },
        {
          title: 'Shanten, iishanten',
          text: 'How many useful tiles you need to reach tenpai. Iishanten is one.',
        },
        { title: 'Acceptance', text: 'The unseen tiles that bring your hand a step closer.' },
        { title: 'Tsumo, ron', text: 'Winning on your own draw, or on an opponent’s discard.' },
        { title: 'Deal-in', text: 'Discarding the tile an opponent wins on.' },
        {
          title: 'Riichi, dama',
          text: 'Declaring a closed tenpai for a 1,000-point stake, or keeping it quiet.',
        },
        {
          title: 'Furiten',
          text: 'One of your winning tiles is among your own discards, so you can’t ron on any of them.',
        },
        { title: 'Push, fold', text: 'Playing on for the win, or giving up the hand to discard safely.' },
        { title: 'Chi, pon, kan', text: 'Calls that make a run, three of a kind, or four of a kind.' },
        {
          title: 'Suji',
          text: 'A tile that can’t complete an opponent’s two-sided wait, going by their discards.',
        },
        {
          title: 'Yaku, han, fu',
          text: 'A yaku is a pattern you need to win. Han and fu set the hand’s points.',
        },
      ],
    },
    privacy: {
      title: 'Privacy and fair play',
      entries: [
        {
          title: 'Your data',
          text: 'The app sends nothing and asks for no permissions. Your phone’s own backup may include your saved situations.',
        },
        {
          title: 'Ranked play',
          text: 'Check a platform’s rules on outside tools before using this app in ranked play.',
        },
      ],
    },
    credits: {
      title: 'Credits',
      entries: [
        {
          title: 'Published statistics',
          text: 'chienshyong/houou-statistics, jan-nikki/mahjong-analysis, EndlessCheng/mahjong-helper, and Satoshi Kobayashi’s tally of Houou games.',
        },
        {
          title: 'Type and icons',
          text: 'Manrope (The Manrope Project Authors) and, on the tiles, Yuji Syuku (The Yuji Project Authors), both under the SIL Open Font License 1.1. Icons by Lucide, under the ISC License.',
        },
      ],
    },
  },
} as const;
