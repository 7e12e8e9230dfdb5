export const trend = {
  trend: {
    title: 'Trend',
    belowFrom: 'Below {{threshold}}% from discard {{discardCount}}',
    alreadyBelow: 'Already below {{threshold}}%',
    neverBelow: 'Never below {{threshold}}%',
    lastChance: 'Last chance at discard {{discardCount}}',
    noChance: 'No chance left this round',
    assumptions: {
      tenpai: 'If your winning tiles ({{tileCount}}) stay unseen and no opponent changes.',
      iishanten: 'If your acceptance tiles ({{tileCount}}) stay unseen.',
      target: 'If your target tiles ({{tileCount}}) stay unseen.',
    },
    pushLimits: {
      through: 'In points: pushing stays better through discard {{discardCount}}.',
      toEnd: 'In points: pushing stays better to the last discard.',
      notNow: 'In points: pushing isn’t clearly better than folding now.',
    },
    chartSummary: 'Line chart: {{title}} by discard. The table below has the values.',
    discards: 'Discards',
    now: 'Now',
    firstBelow: 'first below the fold threshold',
  },
} as const;
