import type { ReactElement } from 'react';
import { BrandMark } from '../../components/BrandMark';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StatusBadge } from '../../components/StatusBadge';
import { useProStatus } from '../../hooks/useProStatus';
import { useSettings } from '../../hooks/useSettings';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { SIZES } from '../../theme';

const STATUS_TONES = { active: 'success', expired: 'warning' } as const;

export function ProCard(): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const { proEntitlement: plan } = useSettings();
  const status = useProStatus();
  return (
    <RowGroup>
      <ListRow
        leading={<BrandMark size={SIZES.control} />}
        title={t('pro.title')}
        subtitle={plan === 'none' ? t('pro.seePlans') : t(`pro.plans.${plan}`)}
        accessory={
          status === 'none' ? undefined : (
            <StatusBadge label={t(`pro.${status}`)} tone={STATUS_TONES[status]} />
          )
        }
        onPress={() => navigation.navigate('Paywall', {})}
      />
    </RowGroup>
  );
}
