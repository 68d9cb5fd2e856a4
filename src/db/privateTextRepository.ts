import type { PrivateText } from '../domain/templateFile/privateTexts';
import type { Database } from './database';

const WORD_START = /(?<!\p{L})\p{Ll}/gu;

/** Returns the recipients, organizations and signers of issued certificates that occur in `text`. */
export function listIssuedTextsIn(database: Database, text: string): PrivateText[] {
  // SQLite folds the case of ASCII letters only, so `text` is searched in three letter cases.
  const lowercaseText = text.toLowerCase();
  const titleCaseText = lowercaseText.replace(WORD_START, (letter) => letter.toUpperCase());
  return database.selectRows<PrivateText>(
    `SELECT DISTINCT kind, text FROM (
       SELECT 'organization' AS kind, organization AS text FROM certificates
       UNION SELECT 'signerName', signerName FROM certificates
       UNION ALL SELECT 'name', recipientName FROM logEntries
     )
     WHERE text <> '' AND instr(lower(?), lower(text))`,
    [[text, lowercaseText, titleCaseText].join('\n')],
  );
}
