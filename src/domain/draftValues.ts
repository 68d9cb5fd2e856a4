import type { DraftValues } from './design';
import { AppError } from './errors';
import { MAX_NAME_LENGTH } from './limits';
import { findNameProblem } from './recipientName';
import type { BatchValues, RecipientFields } from './records';
import { normalizeLine } from './text';

/** Returns `values` as they are stored. Throws `nameEmpty` or `nameTooLong`. */
export function parseDraftValues(values: DraftValues): DraftValues {
  const problem = findNameProblem(values.name);
  if (problem) {
    throw new AppError(
      problem,
      `name must have 1 to ${MAX_NAME_LENGTH} code points, received "${values.name}"`,
      { values: { limit: MAX_NAME_LENGTH } },
    );
  }
  return {
    name: normalizeLine(values.name),
    group: normalizeLine(values.group),
    organization: normalizeLine(values.organization),
    date: values.date,
    signerName: normalizeLine(values.signerName),
    extra: values.extra,
  };
}

/** Returns the values for one recipient of a batch. The roster row takes precedence over the batch. */
export function mergeRecipientValues(sharedValues: BatchValues, recipient: RecipientFields): DraftValues {
  return {
    ...sharedValues,
    name: recipient.name,
    group: recipient.group ?? sharedValues.group,
    organization: recipient.organization ?? sharedValues.organization,
    extra: recipient.extra,
  };
}
