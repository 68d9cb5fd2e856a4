import type { ReactElement } from 'react';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { FieldFrame } from '../../../components/TextField';
import { PAPERS } from '../../../domain/designOptions';
import { useTranslation } from '../../../hooks/useTranslation';
import { useDesign } from '../editorContext';
import { useRestyle } from '../hooks/useRestyle';

export function PaperControl(): ReactElement {
  const { t } = useTranslation();
  const design = useDesign();
  const restyle = useRestyle();
  return (
    <FieldFrame label={t('paper.label')}>
      <SegmentedControl
        options={PAPERS.map((value) => ({ value, label: t(`paper.${value}`) }))}
        value={design.paper}
        onChange={(paper) => restyle({ paper })}
      />
    </FieldFrame>
  );
}
