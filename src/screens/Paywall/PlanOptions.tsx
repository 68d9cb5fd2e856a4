import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RadioRow } from '../../components/ChoiceRows';
import type { ProPlan } from '../../domain/pro';
import { useTranslation } from '../../hooks/useTranslation';
import type { Prices } from '../../platform/billing';
import { createThemedStyles, SPACING } from '../../theme';

interface PlanOptionsProps {
  plans: readonly ProPlan[];
  prices: Prices;
  value: ProPlan;
  onChange: (plan: ProPlan) => void;
}

export function PlanOptions({ plans, prices, value, onChange }: PlanOptionsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.options}>
      {plans.map((plan) => (
        <Card key={plan} style={[styles.option, plan === value && styles.selectedOption]}>
          <RadioRow
            title={t(`pro.plans.${plan}`)}
            subtitle={t(`pro.billing.${plan}`)}
            accessory={<AppText variant="heading">{prices[plan]}</AppText>}
            isChecked={plan === value}
            onPress={() => onChange(plan)}
          />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { gap: SPACING.sm },
  option: { paddingVertical: 0 },
  selectedOption: {
    backgroundColor: colors.field,
    borderColor: colors.accentText,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.accentText,
  },
}));
