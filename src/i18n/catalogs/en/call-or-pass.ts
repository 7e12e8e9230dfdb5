export const callOrPass = {
  callOrPass: { title: 'Call or pass' },
} as const;
