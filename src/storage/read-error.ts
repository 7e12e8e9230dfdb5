/** Why stored data was not restored in full. */
export type ReadError =
  | 'readFailed'
  | 'invalidSettings'
  | 'invalidDraft'
  | 'invalidHistory'
  | 'someSituationsInvalid'
  | 'allSituationsInvalid';
