import type { ReactElement } from 'react';
import { INK_COLORS, type InkName } from '../../domain/inkColors';
import { useTranslation } from '../../hooks/useTranslation';
import { ColorSwatches } from '../ColorSwatches';

interface InkSwatchesProps {
  inkNames: InkName[];
  value: string;
  onChange: (color: string) => void;
}

export function InkSwatches({ inkNames, value, onChange }: InkSwatchesProps): ReactElement {
  const { t } = useTranslation();
  const options = inkNames.map((name) => ({ color: INK_COLORS[name], label: t(`inkColours.${name}`) }));
  return <ColorSwatches options={options} value={value} onChange={onChange} />;
}
