export const scoring = {
  scoring: { noYaku: 'No yaku' },
} as const;
