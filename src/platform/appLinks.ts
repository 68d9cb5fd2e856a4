import { addEventListener, clearInitialURL, getLinkingURL, openSettings } from 'expo-linking';

export interface AppLinks {
  /** Opens the page of this app in the system settings. */
  openAppSettings(): Promise<void>;
  /**
   * Calls `listener` with the URI of each file that another app opens here, the one that launched the app
   * included. A `file://` URI is a copy in the iOS inbox, which the listener deletes after use.
   * Returns the function that unsubscribes it.
   */
  subscribeToIncomingFiles(listener: (uri: string) => void): () => void;
}

const FILE_URI = /^(file|content):\/\//;

export const deviceAppLinks: AppLinks = {
  openAppSettings: () => openSettings(),
  subscribeToIncomingFiles(listener) {
    function handleUrl(url: string | null): void {
      if (!url || !FILE_URI.test(url)) return;
      // expo-linking keeps the last URL, and would hand the same file to the next subscriber.
      clearInitialURL();
      listener(url);
    }

    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    handleUrl(getLinkingURL());
    return () => subscription.remove();
  },
};
