import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { useTranslation } from '../../../hooks/useTranslation';
import { SPACING } from '../../../theme';
import { useEditor } from '../editorContext';
import { ColumnInputs } from './ColumnInputs';
import { DateInput } from './DateInput';
import { FieldInput } from './FieldInput';
import { LanguageRows } from './LanguageRows';

function ValueCards(): ReactElement {
  const { t } = useTranslation();
  const { isSingleCertificate, serial, target } = useEditor().session;
  return (
    <>
      <Card>
        {isSingleCertificate ? (
          <FieldInput fieldId="name" nextFieldId="organization" />
        ) : (
          <AppText variant="detail" tone="secondary">
            {t('editor.batchHint')}
          </AppText>
        )}
        <FieldInput fieldId="organization" />
        <DateInput />
        {isSingleCertificate && (
          <View style={styles.serialRow}>
            <AppText variant="label" tone="secondary">
              {t(target.mode === 'correct' ? 'fields.serial' : 'editor.serialPending')}
            </AppText>
            <AppText variant="bodyStrong" tone="secondary">
              {serial}
            </AppText>
          </View>
        )}
      </Card>
      <Card>
        <FieldInput fieldId="group" nextFieldId="signerName" isOptional />
        <FieldInput fieldId="signerName" isOptional />
        <ColumnInputs />
      </Card>
    </>
  );
}

export function DetailsPanel(): ReactElement {
  const { t } = useTranslation();
  const isTemplate = useEditor().session.target.mode === 'editTemplate';
  return (
    <>
      {isTemplate ? <Notice tone="info" message={t('editor.templateHint')} /> : <ValueCards />}
      <LanguageRows />
    </>
  );
}

const styles = StyleSheet.create({
  serialRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
