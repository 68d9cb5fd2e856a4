import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CertificatePreview } from '../../components/ScenePreview';
import type { RecipientFields } from '../../domain/records';
import type { BatchDesign } from '../../hooks/useBatchDesign';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { getProofValues } from '../../services/batch/proofBatch';
import { SPACING } from '../../theme';

interface DraftCardProps {
  draft: BatchDesign;
  /** Without one, the thumbnail shows the word "Name". */
  recipient?: RecipientFields;
  children: ReactNode;
}

const THUMBNAIL_WIDTH_FRACTION = 0.37;
const MAX_THUMBNAIL_HEIGHT = 120;

/** A thumbnail of the first certificate, beside `children` unless large text needs its space. */
export function DraftCard({ draft: { batch, design }, recipient, children }: DraftCardProps): ReactElement {
  const { database, clock } = useServiceContext();
  const { t } = useTranslation();
  const maxWidth = useContentWidth() * THUMBNAIL_WIDTH_FRACTION;
  const hasLargeText = useHasLargeText();
  const values = useMemo(() => {
    const fields = recipient ?? {
      name: t('roster.roles.name'),
      group: null,
      organization: null,
      phone: null,
      extra: {},
    };
    return getProofValues(database, batch, { ...fields, rowIndex: 0 }, clock.getTime());
  }, [database, clock, batch, recipient, t]);
  return (
    <Card style={styles.card}>
      {!hasLargeText && (
        <CertificatePreview
          design={design}
          values={values}
          maxWidth={maxWidth}
          maxHeight={MAX_THUMBNAIL_HEIGHT}
        />
      )}
      <View style={styles.details}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  details: { flex: 1, gap: SPACING.xs },
});
