/** Synchronous string storage. `setString` throws if the value was not stored. */
export type KeyValueStorage = {
  getString: (key: string) => string | undefined;
  setString: (key: string, value: string) => void;
};
