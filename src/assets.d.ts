declare module '*.png' {
  /** Metro's asset identifier. */
  const assetId: number;
  export default assetId;
}
