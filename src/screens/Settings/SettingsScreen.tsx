import type { ReactElement } from 'react';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { useTranslation } from '../../hooks/useTranslation';
import { AboutSection } from './AboutSection';
import { AppSection } from './AppSection';
import { BackupSection } from './BackupSection';
import { CertificateSection } from './CertificateSection';
import { ProCard } from './ProCard';
import { PurchaseSection } from './PurchaseSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollLayout title={t('tabs.settings')}>
      <ProCard />
      <CertificateSection />
      <AppSection />
      <BackupSection />
      <PurchaseSection />
      <AboutSection />
    </ScrollLayout>
  );
}
