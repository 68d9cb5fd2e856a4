import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { isSubscription } from '../../domain/entitlement';
import { useAction } from '../../hooks/useAction';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useSettings } from '../../hooks/useSettings';
import { useTranslation } from '../../hooks/useTranslation';
import { useColors } from '../../theme';
import { SettingsSection } from './SettingsSection';

export function PurchaseSection(): ReactElement {
  const colors = useColors();
  const { billing } = useServiceContext();
  const { t } = useTranslation();
  const { proEntitlement } = useSettings();
  const restore = useRestorePurchases();
  const openSubscriptionPage = useAction(() => billing.openSubscriptionPage());
  return (
    <SettingsSection title={t('settings.sections.purchases')}>
      <ListRow
        icon="refresh-outline"
        title={t('pro.restore')}
        trailing={restore.isRunning ? <ActivityIndicator color={colors.accentText} /> : null}
        onPress={restore.run}
      />
      {isSubscription(proEntitlement) && (
        <ListRow
          icon="card-outline"
          title={t('pro.manage')}
          trailing={<Icon name="open-outline" size={18} tone="secondary" />}
          onPress={openSubscriptionPage.run}
        />
      )}
    </SettingsSection>
  );
}
