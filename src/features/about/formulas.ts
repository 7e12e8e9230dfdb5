/** Mathematical notation, the same in every language. */
export const FORMULAS = {
  share: 'B = ceil((70 − q − p) / 4)',
  draws: 'n = min(L, max(0, B − t + s))',
  manualDraws: 'n = min(L, floor(w / 4) + r)',
  unseen: 'N = 122 − 4t − 4q',
  limitedUnseen: 'N = min(U, max(34, 122 − 4t − 4q))',
  manualUnseen: 'N',
  tsumo: '1 − C(N − K, n) / C(N, n)',
  effectiveDraws: 'm = min(N, n + round(n × R))',
  raw: '1 − C(N − K, m) / C(N, m)',
  ron: 'hit(n) − (1 − C(N − K, n) / C(N, n))',
  net: 'Σ (hit(i) − hit(i − 1)) × S(i − 1)',
  dealIn: '1 − Π (1 − d)',
  iishanten: '1 − C(N − A, n − 1) / C(N, n − 1)',
  target: '1 − Σ C(A, j) × C(N − A, n − j) / C(N, n)',
  nextDraw: 'A / N',
  winRate: 'P(tsumo) + P(ron)',
};

/** `calculation` is the formula with the situation's numbers filled in. */
export type FormulaStep = { name: keyof typeof FORMULAS; calculation: string; result: string };

/** Four decimals, so that sums and differences give the displayed percentage. */
export function formatProbability(probability: number): string {
  return probability.toFixed(4);
}
