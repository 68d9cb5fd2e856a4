import type { ReactElement } from 'react';
import { MenuButton, type MenuItem } from '../../components/sheets/MenuSheet';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { showToast } from '../../components/ToastHost';
import type { CertificateDesign } from '../../domain/design';
import type { Certificate } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { getGenericDocTitle } from '../../rendering/fieldTexts';
import { deleteCertificate } from '../../services/certificate/deleteCertificate';

interface CertificateMenuProps {
  certificate: Certificate;
  design: CertificateDesign;
}

export function CertificateMenu({ certificate, design }: CertificateMenuProps): ReactElement {
  const { database } = useServiceContext();
  const navigation = useStackNavigation();
  const requestConfirmation = useConfirmation();
  const { t } = useTranslation();
  const { name, serial } = certificate;

  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('certificate.deleteTitle'),
      message: t('certificate.deleteMessage', { name, serial }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteCertificate(database, certificate.id);
    navigation.goBack();
    showToast('success', t('certificate.deleted'));
  });

  const items: MenuItem[] = [
    {
      icon: 'share-social-outline',
      title: t('common.shareTemplate'),
      subtitle: t('certificate.shareTemplateHint'),
      onPress: () =>
        navigation.navigate('ShareTemplate', {
          name: getGenericDocTitle(design, certificate),
          design,
          values: certificate,
        }),
    },
    { icon: 'trash-outline', title: t('certificate.delete'), isDestructive: true, onPress: deletion.run },
  ];
  return <MenuButton title={name} items={items} />;
}
