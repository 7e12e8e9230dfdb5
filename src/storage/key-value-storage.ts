/** Synchronous string storage. Each method throws on failure; removing a missing key is not a failure. */
export type KeyValueStorage = {
  getString: (key: string) => string | undefined;
  setString: (key: string, value: string) => void;
  remove: (key: string) => void;
};
