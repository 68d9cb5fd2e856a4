import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { FieldInput } from './FieldInput';

export function WordingPanel(): ReactElement {
  return (
    <>
      <Card>
        <FieldInput fieldId="title" nextFieldId="subtitle" />
        <FieldInput fieldId="subtitle" nextFieldId="leadIn" isOptional />
        <FieldInput fieldId="leadIn" nextFieldId="body" isOptional />
        <FieldInput fieldId="body" isOptional />
      </Card>
      <Card>
        <FieldInput fieldId="signerTitle" nextFieldId="dateLabel" isOptional />
        <FieldInput fieldId="dateLabel" isOptional />
      </Card>
    </>
  );
}
