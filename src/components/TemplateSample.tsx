import { useMemo, type ReactElement } from 'react';
import { getTemplateSampleValues } from '../catalog';
import { useToday } from '../hooks/useToday';
import type { TemplateListing } from '../services/templates/templateListings';
import { CertificatePreview } from './ScenePreview';

interface TemplateSampleProps {
  listing: TemplateListing;
  maxWidth: number;
  maxHeight?: number;
  label?: string;
}

/** A template filled with sample values in its own language. */
export function TemplateSample({ listing, ...previewProps }: TemplateSampleProps): ReactElement {
  const today = useToday();
  const { id, design } = listing;
  const values = useMemo(
    () => getTemplateSampleValues(id, design.language, today),
    [id, design.language, today],
  );
  return <CertificatePreview design={design} values={values} {...previewProps} />;
}
