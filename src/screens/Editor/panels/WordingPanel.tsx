import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { FieldInput } from './FieldInput';

const MAX_BODY_INPUT_HEIGHT = 124;
const LABEL_HEIGHT = 40;

export function WordingPanel({ visibleHeight }: { visibleHeight: number }): ReactElement {
  // An input that grew with its text would move the cursor under the keyboard. At a fixed height it scrolls.
  const bodyInputHeight = Math.min(visibleHeight - LABEL_HEIGHT, MAX_BODY_INPUT_HEIGHT);
  return (
    <>
      <Card>
        <FieldInput fieldId="title" nextFieldId="subtitle" />
        <FieldInput fieldId="subtitle" nextFieldId="leadIn" isOptional />
        <FieldInput fieldId="leadIn" nextFieldId="body" isOptional />
        <FieldInput fieldId="body" inputHeight={bodyInputHeight} isOptional />
      </Card>
      <Card>
        <FieldInput fieldId="signerTitle" nextFieldId="dateLabel" isOptional />
        <FieldInput fieldId="dateLabel" isOptional />
      </Card>
    </>
  );
}
