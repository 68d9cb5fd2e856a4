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
