export interface AppLinks {
  /** Opens the page of this app in the system settings. */
  openAppSettings(): Promise<void>;
  /**
   * Calls `listener` with the URI of each file that another app opens here, the one that launched the app
   * included. Returns the function that unsubscribes it.
   */
  subscribeToIncomingFiles(listener: (uri: string) => void): () => void;
}
