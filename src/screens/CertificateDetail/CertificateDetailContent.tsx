import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionTiles, type TileAction } from '../../components/ActionTiles';
import { AppText } from '../../components/AppText';
import type { ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { Sheet } from '../../components/sheets/Sheet';
import { CertificateStatusBadge } from '../../components/StatusBadge';
import { ZoomablePreview } from '../../components/ZoomablePreview';
import { ATTACHMENT_OPTIONS } from '../../domain/exportFormats';
import { useCanText } from '../../hooks/useCanText';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useLongTask } from '../../hooks/useLongTask';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation, type StackParams } from '../../navigation/routes';
import { layoutCertificate } from '../../rendering/layoutCertificate';
import type { CertificateDetail } from '../../services/certificate/certificateDetail';
import { printCertificate } from '../../services/certificate/exportCertificate';
import { shareCertificate } from '../../services/certificate/sendCertificate';
import { SPACING } from '../../theme';
import { CertificateMenu } from './CertificateMenu';
import { ExportSheet } from './ExportSheet';
import { OutcomeNotice } from './OutcomeNotice';
import { RecordRows } from './RecordRows';
import { SaveAnimation } from './SaveAnimation';
import { TextMessageForm } from './TextMessageForm';

type ContentProps = CertificateDetail & Pick<StackParams['CertificateDetail'], 'outcome'>;

const PREVIEW_HEIGHT_FRACTION = 0.46;

export function CertificateDetailContent({
  certificate,
  design,
  batch,
  outcome,
}: ContentProps): ReactElement {
  const context = useServiceContext();
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const canText = useCanText();
  const maxWidth = useContentWidth();
  const maxHeight = useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION;
  const scene = useMemo(() => layoutCertificate(design, certificate), [design, certificate]);
  const [openSheet, setOpenSheet] = useState<'export' | 'text' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openTextSheet = (): void => setOpenSheet('text');

  const { id: certificateId, name } = certificate;
  const share = useLongTask((control) =>
    shareCertificate(context, certificateId, ATTACHMENT_OPTIONS.pdf, control),
  );
  const print = useLongTask((control) => printCertificate(context, certificateId, control));

  const textTile: TileAction = {
    icon: 'chatbubble-outline',
    label: t('textMessage.action'),
    onPress: openTextSheet,
  };
  const tiles: TileAction[] = [
    { icon: 'download-outline', label: t('common.export'), onPress: () => setOpenSheet('export') },
    { icon: 'print-outline', label: t('common.print'), isBusy: print.isRunning, onPress: print.run },
    ...(canText ? [textTile] : []),
    {
      icon: 'create-outline',
      label: t('certificate.correct'),
      onPress: () => navigation.navigate('Editor', { mode: 'correct', certificateId }),
    },
  ];
  const footerButtons: ButtonProps[] = [
    {
      label: t('certificate.makeAnother'),
      variant: 'secondary',
      onPress: () => navigation.navigate('Editor', { mode: 'makeAnother', certificateId }),
    },
    { label: t('common.share'), icon: 'share-outline', isBusy: share.isRunning, onPress: share.run },
  ];
  const preview = (
    <ZoomablePreview
      scene={scene}
      label={t('certificate.previewLabel', { name })}
      maxWidth={maxWidth}
      maxHeight={maxHeight}
    />
  );

  return (
    <ScrollLayout
      title={t('certificate.title')}
      actions={<CertificateMenu certificate={certificate} design={design} />}
      footer={<ButtonRow buttons={footerButtons} />}
    >
      {outcome && (
        <OutcomeNotice
          key={certificate.correctedAt}
          outcome={outcome}
          certificate={certificate}
          onSendAgain={canText && certificate.phone ? openTextSheet : share.run}
        />
      )}
      {outcome === 'saved' ? <SaveAnimation>{preview}</SaveAnimation> : preview}
      <View style={styles.summary}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          <AppText variant="detail" tone="secondary">
            {certificate.docTitle}
          </AppText>
        </View>
        <CertificateStatusBadge status={certificate.status} />
      </View>
      <ActionTiles actions={tiles} />
      <RecordRows certificate={certificate} batch={batch} />

      {openSheet === 'export' && (
        <ExportSheet certificate={certificate} design={design} onClose={closeSheet} />
      )}
      <Sheet isOpen={openSheet === 'text'} title={t('textMessage.title')} onClose={closeSheet}>
        <TextMessageForm certificate={certificate} onSent={closeSheet} />
      </Sheet>
    </ScrollLayout>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.xs },
  titles: { flex: 1, gap: 2 },
});
