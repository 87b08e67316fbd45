export interface Network {
  /** Reads the device's connection state without sending a request. */
  isOnline(): Promise<boolean>
}
