import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { CertificateDesign } from '../domain/design';
import { useContentWidth } from '../hooks/useContentWidth';
import { useToday } from '../hooks/useToday';
import { useTranslation } from '../hooks/useTranslation';
import { loadLocale } from '../i18n/loadLocale';
import { layoutCertificate } from '../rendering/layoutCertificate';
import { ZoomablePreview } from './ZoomablePreview';

const BLANK_SERIAL = 'No. 0000-0000';
const HEIGHT_FRACTION = 0.42;

/** The design of a template file, with labels in place of the values that the file leaves out. */
export function BlankTemplatePreview({
  name,
  design,
}: {
  name: string;
  design: CertificateDesign;
}): ReactElement {
  const { t } = useTranslation();
  const date = useToday();
  const maxWidth = useContentWidth();
  const maxHeight = useWindowDimensions().height * HEIGHT_FRACTION;
  const scene = useMemo(() => {
    const { blanks } = loadLocale(design.language).templates;
    return layoutCertificate(design, {
      ...blanks,
      date,
      group: '',
      signerName: '',
      serial: BLANK_SERIAL,
      extra: {},
    });
  }, [design, date]);
  return (
    <ZoomablePreview
      scene={scene}
      label={t('templates.previewLabel', { name })}
      maxWidth={maxWidth}
      maxHeight={maxHeight}
    />
  );
}
