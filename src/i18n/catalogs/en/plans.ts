export const plans = {
  plans: { best: 'Best' },
} as const;
