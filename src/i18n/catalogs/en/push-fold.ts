export const pushFold = {
  verdicts: {
    push: 'Push',
    keepTenpai: 'Keep tenpai',
    safeDiscard: 'Safe tile',
    noThreat: 'No threat yet',
    fold: 'Fold',
    marginal: 'Close call',
    inRiichi: 'In riichi',
  },
  verdictMargins: { push: 'Push by {{points}}', fold: 'Fold by {{points}}' },
  handStatuses: { riichi: 'Riichi', dama: 'Dama', open: 'Open' },
  discardClasses: {
    safe: 'Safe',
    honorTwoVisible: 'Honor, 2 seen',
    honorOneVisible: 'Honor, 1 seen',
    honorLive: 'Live honor',
    suji19: 'Suji 1·9',
    suji28: 'Suji 2·8',
    suji37: 'Suji 3·7',
    doubleSuji456: 'Suji 4·5·6',
    halfSuji456: 'Half-suji',
    nonSuji19: 'No suji 1·9',
    nonSuji2378: 'No suji 2·3·7·8',
    nonSuji456: 'No suji 4·5·6',
  },
  pushFold: {
    title: 'Push or fold',
    captions: {
      push: 'Better by {{points}} points',
      keepTenpai: 'Better by {{points}} points',
      safeDiscard: 'Discard it without riichi and decide next turn',
      noThreat: 'Nobody looks tenpai: keep building your hand',
      fold: 'Better by {{points}} points',
      marginal: 'Only {{points}} points apart',
    },
    outcomesTitle: 'If you push to the end',
    outcomes: { win: 'You win', dealIn: 'You deal in', otherWin: 'Others win', draw: 'Draw' },
    minPushHan: 'Worth pushing from {{han}} han',
    noPushHan: 'Not worth pushing at any han',
    drawPaymentNote: 'Staying tenpai still earns the draw payment.',
    handStatus: 'Hand type',
    declareRiichi: 'Declare riichi',
    han: 'Han',
    hanCaption: 'Count riichi and dora',
    fu: 'Fu',
    tsumoOnly: 'Tsumo only',
    finalWait: 'Final wait',
    finalWaitCaption: 'Winning tiles once tenpai',
    discardClassTitle: 'The tile you would discard, and its deal-in rate',
  },
  pushFoldInfo: {
    title: 'How to read this',
    intro:
      'Judge your tile against the most dangerous opponent. Tiles left of an arrow are in their discards.',
    classes: {
      safe: {
        title: 'Safe',
        text: 'They discarded it, or let it pass after their riichi. They can’t ron on it.',
      },
      honor: {
        title: 'Honors',
        text: 'The more copies are on the table, the safer. A live honor has none showing.',
      },
      suji: {
        title: 'Suji',
        text: 'Three away from a 4, 5 or 6 they discarded, so it can’t complete a two-sided wait. Other waits still can.',
      },
      doubleSuji: {
        title: 'Suji 4·5·6',
        text: 'A middle tile needs both sides discarded: 1 and 7, 2 and 8, or 3 and 9.',
      },
      halfSuji: { title: 'Half-suji', text: 'A 4, 5 or 6 with only one side discarded.' },
      nonSuji: {
        title: 'No suji',
        text: 'Nothing rules out a two-sided wait. The closer to the middle, the more dangerous.',
      },
    },
    notes: {
      rates: {
        title: 'Why these rates differ from the calculator’s',
        text: 'This screen follows the round to its end, including the times you deal in, and assumes that opponents defend against a riichi. Net leaves your own deal-ins out. The calculator’s deal-in risk is for one average tile; here it adds up every discard you would make.',
      },
      points: {
        title: 'Expected points',
        text: 'Your average gain or loss this round under each plan. Folding costs points too: you pay for opponents’ tsumo and for not being tenpai at a draw.',
      },
      tsumoOnly: {
        title: 'Tsumo only',
        text: 'Turn it on when you can’t ron: you are furiten, or dama without a yaku.',
      },
    },
  },
} as const;
