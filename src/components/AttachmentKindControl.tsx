import type { ReactElement } from 'react';
import { ATTACHMENT_KINDS, type AttachmentKind } from '../domain/exportFormats';
import { useTranslation } from '../hooks/useTranslation';
import { SegmentedControl } from './SegmentedControl';

interface AttachmentKindControlProps {
  value: AttachmentKind;
  onChange: (kind: AttachmentKind) => void;
}

export function AttachmentKindControl(props: AttachmentKindControlProps): ReactElement {
  const { t } = useTranslation();
  const options = ATTACHMENT_KINDS.map((value) => ({
    value,
    label: t(`textMessage.attachmentKinds.${value}`),
  }));
  return <SegmentedControl options={options} {...props} />;
}
