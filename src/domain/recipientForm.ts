import { parsePhone } from './phone';
import { findNameProblem, type NameProblem } from './recipientName';
import type { RecipientFields } from './records';
import { normalizeLine } from './text';

/** The fields of a recipient as they are typed. */
export interface RecipientTexts {
  name: string;
  group: string;
  organization: string;
  phone: string;
  extra: Record<string, string>;
}

export interface RecipientValidation {
  /** Null if the name or the phone number is invalid. */
  fields: RecipientFields | null;
  nameProblem: NameProblem | null;
  isPhoneInvalid: boolean;
}

export function validateRecipientTexts(texts: RecipientTexts): RecipientValidation {
  const nameProblem = findNameProblem(texts.name);
  const phone = parsePhone(texts.phone);
  const isPhoneInvalid = phone === null && normalizeLine(texts.phone) !== '';
  const fields = {
    name: normalizeLine(texts.name),
    group: normalizeLine(texts.group) || null,
    organization: normalizeLine(texts.organization) || null,
    phone,
    extra: Object.fromEntries(
      Object.entries(texts.extra).map(([header, text]) => [header, normalizeLine(text)]),
    ),
  };
  return { fields: nameProblem || isPhoneInvalid ? null : fields, nameProblem, isPhoneInvalid };
}
