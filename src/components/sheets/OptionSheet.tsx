import type { ReactElement } from 'react';
import { RadioRow } from '../ChoiceRows';
import { RowGroup } from '../RowGroup';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly { value: Value; title: string; subtitle?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A choice of one value. Choosing closes the sheet. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function chooseValue(chosenValue: Value): void {
    sheetProps.onClose();
    onChange(chosenValue);
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            title={option.title}
            subtitle={option.subtitle}
            isChecked={option.value === value}
            onPress={() => chooseValue(option.value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
