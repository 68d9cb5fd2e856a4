import type { Paper } from '../../domain/designOptions';
import type { LogEntry } from '../../domain/records';
import type { Translate, TranslationKey, Translator } from '../../i18n/translator';

/** Null is a date that is not set. */
export type LogCell = string | Date | null;

/** What a file writer needs to know of an export. */
export interface LogTable {
  translator: Translator;
  paper: Paper;
  /** Names the dates and the search that the rows were selected by. */
  description: string;
  rowCount: number;
  /** Passes the rows oldest first, `chunkSize` at a time. It reports progress and throws on cancellation. */
  forEachChunk: (
    chunkSize: number,
    writeRows: (rows: LogCell[][], firstRowIndex: number) => Promise<void> | void,
  ) => Promise<void>;
}

/** `width` is in characters. */
export const LOG_COLUMNS: readonly { headerKey: TranslationKey; width: number }[] = [
  { headerKey: 'fields.serial', width: 19 },
  { headerKey: 'fields.name', width: 32 },
  { headerKey: 'fields.title', width: 30 },
  { headerKey: 'certificate.batch', width: 26 },
  { headerKey: 'certificate.issued', width: 15 },
  { headerKey: 'status.delivered', width: 15 },
  { headerKey: 'certificate.corrected', width: 15 },
  { headerKey: 'log.status', width: 16 },
];

function toDateCell(time: string | null): Date | null {
  return time === null ? null : new Date(time);
}

/** Returns a function that gives the cells of an entry in the order of `LOG_COLUMNS`. */
export function createRowBuilder(t: Translate): (entry: LogEntry) => LogCell[] {
  const voidedText = t('log.voided');
  const deliveredText = t('status.delivered');
  const notDeliveredText = t('log.notDelivered');
  return (entry) => {
    const deliveryText = entry.deliveredAt === null ? notDeliveredText : deliveredText;
    return [
      entry.serial,
      entry.recipientName,
      entry.docTitle,
      entry.batchTitle,
      toDateCell(entry.issuedAt),
      toDateCell(entry.deliveredAt),
      toDateCell(entry.correctedAt),
      entry.voided ? voidedText : deliveryText,
    ];
  };
}
