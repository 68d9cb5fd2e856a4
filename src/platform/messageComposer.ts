import { File } from 'expo-file-system';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Platform } from 'react-native';
import type { OutputFile } from './shareSheet';

export interface TextMessage {
  /** Null lets the user choose the recipient in the composer. */
  phone: string | null;
  body: string;
  attachment: OutputFile;
}

/** Android always reports `unknown`. */
export type ComposeResult = 'sent' | 'cancelled' | 'unknown';

export interface MessageComposer {
  isAvailable(): Promise<boolean>;
  composeMessage(message: TextMessage): Promise<ComposeResult>;
}

export const deviceMessageComposer: MessageComposer = {
  isAvailable: () => isAvailableAsync().catch(() => false),
  async composeMessage({ phone, body, attachment }) {
    // Android hands the URI to the messaging app, which cannot read the files of this app directly.
    const uri = Platform.OS === 'android' ? new File(attachment.uri).contentUri : attachment.uri;
    const { result } = await sendSMSAsync(phone === null ? [] : [phone], body, {
      attachments: { uri, mimeType: attachment.mimeType, filename: attachment.fileName },
    });
    return result;
  },
};
