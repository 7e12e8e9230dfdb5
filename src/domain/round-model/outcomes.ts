/** The probability of each way in which the round ends. They sum to 1. */
export type Outcomes = {
  tsumo: number;
  ron: number;
  dealIn: number;
  opponentTsumo: number;
  otherRon: number;
  exhaustiveDraw: number;
};
