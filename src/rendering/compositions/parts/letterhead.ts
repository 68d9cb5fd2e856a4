import type { Block, LayoutContext } from '../../layout/block';
import { createField } from '../../layout/field';
import type { FieldFormat } from '../../layout/fieldDefaults';
import { createRow } from '../../layout/row';
import { createStack } from '../../layout/stack';
import { createLogo } from './crest';

/** The organization in spaced capitals, for the top of a page. */
export function createMasthead(formatChanges: Partial<FieldFormat> = {}): Block {
  return createField('organization', { isUppercase: true, fontSize: 16, lineHeight: 1.3, ...formatChanges });
}

/** The logo and the organization at the start of a row, and `reference` at its end. */
export function createLetterhead(context: LayoutContext, reference: Block): Block {
  const logo = createLogo(context.design.slots.logo.asset ? 'start' : 'end');
  const issuer = createStack([logo, 6, createMasthead({ align: 'start' })]);
  return createRow([[70, issuer], 3, [27, reference]]);
}
