import type { Block } from '../../layout/block';
import { createField } from '../../layout/field';
import type { FieldFormat } from '../../layout/fieldDefaults';
import { createRow } from '../../layout/row';
import { createStack } from '../../layout/stack';
import { createLogo } from './crest';

/** The organization in spaced capitals, for the top of a page. */
export function createMasthead(formatChanges: Partial<FieldFormat> = {}): Block {
  return createField('organization', { isUppercase: true, fontSize: 17, lineHeight: 1.3, ...formatChanges });
}

/** The logo and the organization at the start of a row, and `reference` at its end. */
export function createLetterhead(reference: Block): Block {
  const issuer = createStack([createLogo('start'), 6, createMasthead({ align: 'start' })]);
  return createRow([[70, issuer], 3, [27, reference]]);
}
