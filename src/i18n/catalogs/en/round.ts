export const round = {
  round: { title: 'Round' },
} as const;
