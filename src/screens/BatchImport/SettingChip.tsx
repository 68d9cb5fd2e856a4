import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useTranslation } from '../../hooks/useTranslation';

interface SettingChipProps<Value> {
  icon: IconName;
  title: string;
  options: { value: Value; title: string; subtitle?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A chip that shows the value of a setting and opens its options. */
export function SettingChip<Value extends string | number>({
  icon,
  title,
  options,
  value,
  onChange,
}: SettingChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueTitle = options.find((option) => option.value === value)?.title ?? value;
  return (
    <>
      <Chip
        icon={icon}
        label={t('roster.columns.setting', { name: title, value: valueTitle })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={title}
        options={options}
        value={value}
        onChange={(newValue) => newValue !== value && onChange(newValue)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
