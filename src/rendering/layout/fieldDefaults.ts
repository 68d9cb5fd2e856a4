import type { FieldId } from '../../domain/designOptions';
import type { TextStyle } from '../text/textStyle';
import type { LogicalAlignment } from './block';
import type { TypeRole } from './typePairings';

export type TextColorRole = 'titleText' | 'nameText' | 'bodyText' | 'accentText';

/** How a composition sets a field, before the type pairing, the palette and the user's overrides apply. */
export interface FieldFormat {
  typeRole: TypeRole;
  /** The colour on paper. Text on a panel takes `onPrimary`. */
  colorRole: TextColorRole;
  /** In points, as EB Garamond would be set. Other faces are scaled to look as large. */
  fontSize: number;
  minFontSize: number;
  lineHeight: number;
  /** The height limit, in lines at `fontSize`. At 1.4, text shrinks to 70% on one line before it takes two. */
  lineCount: number;
  flow: TextStyle['flow'];
  align: LogicalAlignment;
  /** Defaults to the type pairing for a title, and to true for the `label` role. */
  isUppercase?: boolean;
}

const TEXT: FieldFormat = {
  typeRole: 'body',
  colorRole: 'bodyText',
  fontSize: 18,
  minFontSize: 8,
  lineHeight: 1.3,
  lineCount: 2,
  flow: 'paragraph',
  align: 'center',
};
const HEADING: FieldFormat = { ...TEXT, minFontSize: 12, lineHeight: 1.16, lineCount: 1.4 };
const LABEL: FieldFormat = { ...TEXT, typeRole: 'label', lineCount: 1.6, fontSize: 11, minFontSize: 6.5 };

export const FIELD_DEFAULTS: Record<FieldId, FieldFormat> = {
  title: { ...HEADING, typeRole: 'title', colorRole: 'titleText', fontSize: 54 },
  subtitle: { ...LABEL, colorRole: 'accentText', fontSize: 16.5, minFontSize: 8 },
  leadIn: { ...TEXT, typeRole: 'leadIn' },
  name: { ...HEADING, typeRole: 'name', colorRole: 'nameText', fontSize: 54, lineHeight: 1.22 },
  group: { ...LABEL, colorRole: 'accentText', fontSize: 13, minFontSize: 7 },
  body: { ...TEXT, lineHeight: 1.38, lineCount: 5 },
  organization: {
    ...TEXT,
    typeRole: 'strong',
    colorRole: 'titleText',
    fontSize: 17,
    lineHeight: 1.2,
    lineCount: 1.6,
    minFontSize: 7,
  },
  date: { ...TEXT, flow: 'heading', fontSize: 17, lineHeight: 1.2 },
  dateLabel: LABEL,
  signerName: { ...TEXT, typeRole: 'strong', lineCount: 1.6, fontSize: 15, minFontSize: 7 },
  signerTitle: LABEL,
  serial: { ...LABEL, typeRole: 'body', flow: 'heading', fontSize: 12 },
};
