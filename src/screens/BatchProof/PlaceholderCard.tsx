import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import type { CertificateDesign } from '../../domain/design';
import { useTranslation } from '../../hooks/useTranslation';
import { listPrintedPlaceholders } from '../../services/batch/proofBatch';
import { SPACING } from '../../theme';

interface PlaceholderCardProps {
  design: CertificateDesign;
  columnNames: string[];
  onEditWording: () => void;
}

/** The extra columns as placeholders. Those that the wording uses have a tick. */
export function PlaceholderCard({ design, columnNames, onEditWording }: PlaceholderCardProps): ReactElement {
  const { t } = useTranslation();
  const usedNames = listPrintedPlaceholders(design).map((name) => name.trim().toLowerCase());
  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong">{t('roster.proof.placeholdersTitle')}</AppText>
      <AppText variant="detail" tone="secondary">
        {t('roster.proof.placeholdersMessage')}
      </AppText>
      <ChipGroup>
        {columnNames.map((name) => (
          <Chip
            key={name}
            icon={usedNames.includes(name.toLowerCase()) ? 'checkmark' : 'add'}
            label={`{${name}}`}
            onPress={onEditWording}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, paddingBottom: SPACING.md } });
