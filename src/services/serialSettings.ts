import type { Database } from '../db/database';
import { getLastSeq, raiseLastSeq } from '../db/serialCounterRepository';
import { getSettings, updateSettings } from '../db/settingsRepository';
import { AppError } from '../domain/errors';
import { assertFeatureAllowed } from '../domain/pro';
import { findSerialProblems, MAX_NEXT_SEQ_NO, type SerialSettings } from '../domain/serialForm';

export function getSerialSettings(database: Database, now: Date): SerialSettings {
  return {
    format: getSettings(database).serialFormat,
    nextSeqNo: getLastSeq(database, now.getFullYear()) + 1,
  };
}

function assertValidSettings(draft: SerialSettings, savedNextSeqNo: number): void {
  const problems = findSerialProblems(draft, savedNextSeqNo);
  const code = problems.prefix ?? problems.suffix ?? problems.nextSeqNo;
  if (!code) return;
  throw new AppError(code, `draft is invalid: ${JSON.stringify(draft)}`, {
    values: { min: savedNextSeqNo, max: MAX_NEXT_SEQ_NO },
  });
}

/** Throws `proRequired` for a changed prefix or suffix without Pro, and a code of `SerialProblems` for an invalid draft. */
export function saveSerialSettings(database: Database, draft: SerialSettings, now: Date): void {
  database.runTransaction(() => {
    const saved = getSerialSettings(database, now);
    const isTextChanged =
      draft.format.prefix !== saved.format.prefix || draft.format.suffix !== saved.format.suffix;
    if (isTextChanged) assertFeatureAllowed('customSerialText', getSettings(database), now);
    assertValidSettings(draft, saved.nextSeqNo);
    updateSettings(database, { serialFormat: draft.format });
    raiseLastSeq(database, now.getFullYear(), draft.nextSeqNo - 1);
  });
}
