import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { COLUMN_ROLES, type ColumnRole } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import { createThemedStyles, RADII, SIZES, SPACING } from '../../theme';

interface ColumnRoleButtonProps {
  column: { header: string; role: ColumnRole };
  width: number;
  onChange: (role: ColumnRole) => void;
}

export function ColumnRoleButton({
  column: { header, role },
  width,
  onChange,
}: ColumnRoleButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isField = role !== 'extra' && role !== 'ignored';
  const otherTone = role === 'extra' ? 'accent' : 'secondary';
  const tone = isField ? 'onAccent' : otherTone;
  const title = t('roster.columns.column', { name: header });
  const options = COLUMN_ROLES.map((value) => ({
    value,
    title: t(`roster.roles.${value}`),
    subtitle: value === 'extra' ? t('roster.columns.extraHint', { placeholder: `{${header}}` }) : undefined,
  }));
  return (
    <>
      <PressableSurface
        aria-label={t('roster.columns.setting', { name: title, value: t(`roster.roles.${role}`) })}
        onPress={() => setIsOpen(true)}
        style={[styles.touchTarget, { width }]}
      >
        <View style={[styles.pill, isField && styles.fieldPill, role === 'ignored' && styles.ignoredPill]}>
          <AppText variant="labelStrong" tone={tone} numberOfLines={1} style={styles.label}>
            {t(`roster.roles.${role}`)}
          </AppText>
          <Icon name="chevron-down" size={16} tone={tone} />
        </View>
      </PressableSurface>
      <OptionSheet
        isOpen={isOpen}
        title={title}
        options={options}
        value={role}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.xs, paddingEnd: SPACING.xs },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: SPACING.md,
    paddingEnd: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
  fieldPill: { backgroundColor: colors.accent },
  ignoredPill: { backgroundColor: colors.status.neutral.tint },
  label: { flexShrink: 1 },
}));
