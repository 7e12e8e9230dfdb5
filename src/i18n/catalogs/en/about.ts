export const about = {
  about: {
    title: 'About',
    appName: 'Mahjong Odds Calculator',
    version: 'Version {{version}}',
    tagline: 'Offline. No ads, no purchases, no data collected.',
    winRate: {
      title: 'Win rate, and why Net differs',
      entries: [
        {
          title: 'Win rate if you push',
          text: 'Out of 100 rounds like this one, how many you win if you never fold. In the others you deal in, someone else wins first, or the wall runs out. This is the number to trust: it is tuned to real games.',
        },
        {
          title: 'Net is a simpler formula',
          text: 'Net counts your tiles and draws, and gives each opponent a fixed chance to win first. It assumes that you never deal in and that nobody defends, so against a riichi it is usually too high.',
        },
        {
          title: 'The kind of wait matters',
          text: 'Opponents let honors, 1s and 9s go, and hold on to middle tiles and dora. The win rate knows this once you enter your hand or choose a kind of wait. Net sees only the number of tiles.',
        },
      ],
    },
    formulas: {
      title: 'The formulas, with your numbers',
      intro:
        'These steps use what is in the calculator now. C(a,\u00A0b) is the number of ways to choose b tiles from\u00A0a.',
      steps: {
        share: {
          title: 'Your share of the wall (B)',
          text: 'The wall has 70 tiles, and each of the q kans takes one. p is 0 for East, 1 for South, 2 for West or an unknown seat, and 3 for North. ceil rounds up.',
        },
        draws: {
          title: 'Draws left (n)',
          text: 't is your discards, and s the draws gained minus those lost to calls. Your own kan adds one until its replacement tile is drawn. n is never below 0 or above L, the dealer’s share.',
        },
        manualDraws: {
          title: 'Draws left (n)',
          text: 'You set the w tiles left, and every fourth is yours; floor rounds down. r is the kan replacement tiles you have yet to draw. n is never above L, the dealer’s share of the wall.',
        },
        unseen: {
          title: 'Unseen tiles (N)',
          text: '136 tiles, less your 13 and the dora indicator, leave 122. Each turn shows four more, and so does each of the q kans.',
        },
        limitedUnseen: {
          title: 'Unseen tiles (N)',
          text: '122 tiles start unseen, and each turn and each of the q kans shows four. The estimate stops at 34, and can’t exceed the U tiles you haven’t entered.',
        },
        manualUnseen: { title: 'Unseen tiles (N)', text: 'You set this count yourself.' },
        tsumo: {
          title: 'Tsumo',
          text: 'The chance that your n draws hold at least one of your K winning tiles.',
        },
        effectiveDraws: {
          title: 'Tiles you can win on (m)',
          text: 'Your draws, plus the tiles opponents let go. R is the sum of their three release values, or 0 if you can’t ron. Halves round up.',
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
          title: 'Avg. deal-in per discard',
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
        nextDraw: { title: 'Next draw', text: 'The chance that your very next draw is one of your A tiles.' },
        winRate: {
          title: 'Win rate if you push',
          text: 'This has no short formula: the round is followed turn by turn. Your wins by tsumo and by ron are what is left after your deal-ins, others’ wins and drawn rounds.',
        },
      },
    },
    roundModel: {
      title: 'How push or fold is decided',
      entries: [
        {
          title: 'The whole round',
          text: 'Each plan is followed turn by turn to every way the round can end. Riichi discards every draw, while other plans may still fold later. Folding can deal in once your safe tiles run out. A coefficient you change in Settings shifts these rates too.',
        },
        {
          title: 'Priced in points',
          text: 'Each ending is weighted by what it pays or costs: your hand with ura dora and ippatsu, typical opponents’ hands, honba, riichi sticks and the draw payment.',
        },
        {
          title: 'The verdict',
          text: 'Push or Fold means that plan is ahead by more than 200 points. Anything closer is Safe tile, No threat yet or Close call. Once you are in riichi, there is nothing to decide.',
        },
        {
          title: 'Placement',
          text: 'With the scores and your seat entered under Round, each ending also gives a chance of each final place. Plans are then ranked in the rank points set in Settings.',
        },
      ],
    },
    hands: {
      title: 'What it does with your tiles',
      entries: [
        {
          title: 'Value',
          text: 'Every wait is scored for ron and tsumo, with yaku, fu, dora and red fives. A wait without a yaku can’t win, and furiten can’t ron.',
        },
        {
          title: 'Danger',
          text: 'It lists every wait an opponent could hold, drops those that their discards rule out, and weighs the rest by the unseen tiles. A tile is called safe only if they discarded it or let it pass.',
        },
        {
          title: 'The best discard',
          text: 'Each discard is followed through the draws that advance the hand, so speed, value and danger end up in one number.',
        },
        {
          title: 'Call or pass',
          text: 'A chi or pon is worth the best plan after it, minus what your hand is worth if you pass.',
        },
      ],
    },
    surprises: {
      title: 'Results that may surprise you',
      entries: [
        {
          title: 'Folding loses points too',
          text: 'You still pay for opponents’ tsumo, and for not being tenpai at a draw. A push that loses less is the better plan.',
        },
        {
          title: 'Riichi often wins less, yet comes first',
          text: 'Opponents defend against it, but the extra han, ura dora and ippatsu usually pay for that.',
        },
        {
          title: 'You can win with no draws left',
          text: 'Opponents may still discard after your last draw. The win rate counts those tiles; Net doesn’t.',
        },
        {
          title: 'Net can rise from one Trend row to the next',
          text: 'Trend assumes your tiles are still unseen. Later, the same tiles sit among fewer unseen ones, which against a riichi can outweigh the lost draw.',
        },
        {
          title: 'A late riichi can raise Net',
          text: 'A player in riichi can’t hold your winning tile back. With few turns left, that counts for more than their chance of winning first.',
        },
      ],
    },
    accuracy: {
      title: 'How accurate it is',
      entries: [
        {
          title: 'Win rate',
          text: 'On 284 published tenpai situations from strong online play, it is off by 1.1 percentage points on average, measured on turns left out of the tuning. Against two riichi it is off by about 3.6. Net is off by about 9.',
        },
        {
          title: 'Entered hands',
          text: 'On simulated hands, a tile’s deal-in rate against a riichi is off from published rates by about 0.4 percentage points. Short of tenpai, the win rate is off by about 1 for closed hands and 2 for open ones.',
        },
        {
          title: 'Points',
          text: 'The cost of folding is within about 60 points of published averages. The points for pushing have not been checked against real games, so treat small differences as ties.',
        },
        {
          title: 'The formulas',
          text: 'In 14 situations, each shuffled and played out a million times, every formula matched within sampling error.',
        },
      ],
    },
    limits: {
      title: 'What it leaves out',
      entries: [
        {
          title: 'Your opponents',
          text: 'They are modeled on strong online players. The app doesn’t know who is at your table, how long they hesitated, or whether a discard came from their hand.',
        },
        {
          title: 'Tiles you didn’t enter',
          text: 'Danger and live counts are only as good as the discards and melds you enter.',
        },
        {
          title: 'Far from tenpai',
          text: 'The further a hand is from tenpai, the rougher its numbers. Kans can be entered, but are not ranked.',
        },
        { title: 'Other rules', text: 'Three-player games and local yaku are not supported.' },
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
        {
          title: 'Dora, ura dora, ippatsu',
          text: 'Extra han: for bonus tiles, for hidden bonus tiles after a riichi, and for winning within a turn of it.',
        },
        {
          title: 'No chance, one chance',
          text: 'All four, or three, copies of a tile are visible, so two-sided waits that need it are impossible, or unlikely.',
        },
        { title: 'Honba', text: 'A repeat counter. Each adds 300 points to a win.' },
        { title: 'Rank points (pt)', text: 'What each final place is worth in your league or ladder.' },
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
          title: 'Methods',
          text: 'Counting an opponent’s possible waits follows killerducky/killer_mortal_gui. Mahjong Soul’s rank points are from SAPikachu/amae-koromo.',
        },
        {
          title: 'Type and icons',
          text: 'Manrope (The Manrope Project Authors) and, on the tiles, Yuji Syuku (The Yuji Project Authors), both under the SIL Open Font License 1.1. Icons by Lucide, under the ISC License.',
        },
      ],
    },
  },
} as const;
