import { useState, type ReactElement } from 'react';
import { DeliveryButtons } from '../../components/DeliveryButtons';
import { FileOptionsFields } from '../../components/FileOptionsFields';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { CertificatePreview } from '../../components/ScenePreview';
import { Sheet } from '../../components/sheets/Sheet';
import type { CertificateDesign } from '../../domain/design';
import { ATTACHMENT_OPTIONS, getPixelSize } from '../../domain/exportFormats';
import { buildCertificateFileName } from '../../domain/fileNames';
import type { Certificate } from '../../domain/records';
import { useFileDelivery } from '../../hooks/useFileDelivery';
import { useLongTask } from '../../hooks/useLongTask';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import type { Destination } from '../../services/files/deliverFile';
import { exportCertificate } from '../../services/certificate/exportCertificate';
import { shareCertificate } from '../../services/certificate/sendCertificate';

interface ExportSheetProps {
  certificate: Certificate;
  design: CertificateDesign;
  onClose: () => void;
}

const THUMBNAIL_SIZE = 72;

/** Is open while it is mounted. Closing it cancels its export. */
export function ExportSheet({ certificate, design, onClose }: ExportSheetProps): ReactElement {
  const context = useServiceContext();
  const deliverFile = useFileDelivery();
  const { t } = useTranslation();
  const [options, setOptions] = useState(ATTACHMENT_OPTIONS.pdf);

  const exportTask = useLongTask(async (control, destination: Destination) => {
    if (destination === 'shareSheet') await shareCertificate(context, certificate.id, options, control);
    else await deliverFile(await exportCertificate(context, certificate.id, options, control), destination);
    onClose();
  });

  const { width, height } = getPixelSize(design, options.quality);
  return (
    <Sheet
      isOpen
      title={t('export.title')}
      onClose={onClose}
      footer={<DeliveryButtons onDeliver={exportTask.run} />}
    >
      <RowGroup>
        <ListRow
          leading={
            <CertificatePreview
              design={design}
              values={certificate}
              maxWidth={THUMBNAIL_SIZE}
              maxHeight={THUMBNAIL_SIZE}
            />
          }
          title={buildCertificateFileName(certificate, options.format)}
          subtitle={
            options.format === 'pdf' ? t(`paper.${design.paper}`) : t('export.pixelSize', { width, height })
          }
        />
      </RowGroup>
      <FileOptionsFields options={options} onChange={setOptions} />
    </Sheet>
  );
}
