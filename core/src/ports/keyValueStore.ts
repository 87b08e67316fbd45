/** The subset of AsyncStorage that the notebook uses. Only a write of one key is atomic. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>
  multiSet(entries: [string, string][]): Promise<void>
  multiRemove(keys: readonly string[]): Promise<void>
}
