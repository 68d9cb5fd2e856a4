import type { ReactElement } from 'react';
import { formatColor, MAX_CHANNEL_VALUE, parseColor, WHITE } from '../../domain/colors';
import { useTranslation } from '../../hooks/useTranslation';
import { ColorSwatches } from '../ColorSwatches';
import { LabeledControl } from '../LabeledControl';
import { StepperRow } from '../StepperRow';

interface MaskColorControlsProps {
  color: string;
  /** Sampled from the form, around the mask. */
  paperColor: string;
  onChange: (color: string) => void;
}

const CHANNEL_STEP = 3;

export function MaskColorControls({ color, paperColor, onChange }: MaskColorControlsProps): ReactElement {
  const { t } = useTranslation();
  const channels = parseColor(color);
  const paperOption = { color: paperColor, label: t('masks.paperColour') };
  const options =
    paperColor === WHITE ? [paperOption] : [paperOption, { color: WHITE, label: t('inkColours.white') }];
  return (
    <>
      <StepperRow
        label={t('masks.brightness')}
        valueText={t('common.percent', {
          percent: Math.round((100 * Math.max(...channels)) / MAX_CHANNEL_VALUE),
        })}
        onStep={(direction) =>
          onChange(formatColor(channels.map((value) => value + direction * CHANNEL_STEP)))
        }
      />
      <LabeledControl label={t('common.colour')}>
        <ColorSwatches options={options} value={color} onChange={onChange} />
      </LabeledControl>
    </>
  );
}
