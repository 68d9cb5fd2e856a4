import type { FieldId } from '../../domain/designOptions';
import type { Size } from '../../domain/geometry';
import { fitText } from '../text/fitText';
import type { FittedText, TextStyle } from '../text/textStyle';
import { EMPTY_MEASURED_BLOCK, type Block } from './block';
import { FIELD_DEFAULTS, type FieldFormat } from './fieldDefaults';
import { styleField } from './styleField';

/** Text at its smallest legible size may take this multiple of its usual height before it overflows. */
const MAX_HEIGHT_FACTOR = 3;

function fitField(text: string, style: TextStyle, { width, height }: Size): FittedText {
  const fitted = fitText(text, style, { width, height });
  return fitted.isOverflowing
    ? fitText(text, { ...style, fontSize: style.minFontSize }, { width, height: height * MAX_HEIGHT_FACTOR })
    : fitted;
}

/** A text field, as tall as its text. An empty or hidden field takes no height. */
export function createField(fieldId: FieldId, formatChanges: Partial<FieldFormat> = {}): Block {
  const format = { ...FIELD_DEFAULTS[fieldId], ...formatChanges };

  return (width, scale, context) => {
    if (context.texts[fieldId] === '') {
      return EMPTY_MEASURED_BLOCK;
    }
    const { text, style, scaledFontSize } = styleField(fieldId, format, scale, context);
    const lineHeight = scaledFontSize * style.lineHeight;
    const fitted = fitField(text, style, { width, height: lineHeight * format.lineCount });
    return {
      // A name that shrinks keeps its height, so the other fields stay still while it is typed and across a batch.
      height: fieldId === 'name' ? Math.max(fitted.height, lineHeight) : fitted.height,
      placeElements: (box) => [{ kind: 'field', box, fieldId, text, style, fitted }],
    };
  };
}
