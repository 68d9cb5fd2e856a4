import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useColors } from '../theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'accessory'> {
  isChecked: boolean;
}

interface ToggleRowProps extends ChoiceRowProps {
  onChange: (isChecked: boolean) => void;
}

export function RadioRow({ isChecked, ...rowProps }: ChoiceRowProps & { onPress: () => void }): ReactElement {
  const mark = (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      tone={isChecked ? 'accent' : 'secondary'}
    />
  );
  return <ListRow trailing={null} {...rowProps} role="radio" aria-checked={isChecked} leading={mark} />;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const mark = (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={24}
      tone={isChecked ? 'accent' : 'secondary'}
    />
  );
  return (
    <ListRow
      trailing={null}
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      leading={mark}
      onPress={() => onChange(!isChecked)}
    />
  );
}

export function SwitchRow({
  title,
  subtitle,
  isChecked,
  onChange,
}: Omit<ToggleRowProps, 'accessory'>): ReactElement {
  const colors = useColors();
  const trackColor = { true: colors.accent, false: colors.fieldBorder };
  const toggle = (
    <Switch
      aria-label={title}
      value={isChecked}
      onValueChange={onChange}
      trackColor={trackColor}
      thumbColor={colors.onAccent}
    />
  );
  return <ListRow title={title} subtitle={subtitle} trailing={toggle} />;
}
