export const tiles = {
  tiles: {
    suits: { m: '{{rank}} man', p: '{{rank}} pin', s: '{{rank}} sou' },
    redFive: 'Red {{name}}',
    dora: 'Dora',
    remove: 'Remove {{name}}',
    keyboard: { backspace: 'Backspace', red: 'Red', redFive: 'Red five' },
    honors: {
      east: 'East',
      south: 'South',
      west: 'West',
      north: 'North',
      white: 'White dragon',
      green: 'Green dragon',
      red: 'Red dragon',
    },
  },
} as const;
