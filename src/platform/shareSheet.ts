import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

export interface OutputFile {
  /** Ends in `fileName`: the receiving app takes the name from the URI, and iOS the type from its extension. */
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Resolves the same way on completion and on cancellation. */
  shareFile(file: OutputFile): Promise<void>;
}

export const deviceShareSheet: ShareSheet = {
  shareFile({ uri, mimeType }) {
    const { width, height } = Dimensions.get('window');
    // On an iPad the sheet is a popover that points at `anchor`.
    return shareAsync(uri, { mimeType, anchor: { x: width / 2, y: height / 2 } });
  },
};
