import type { ReactElement } from 'react';
import { EXPORT_FORMATS, EXPORT_QUALITIES, type FileOptions } from '../domain/exportFormats';
import { useTranslation } from '../hooks/useTranslation';
import { SegmentedControl } from './SegmentedControl';
import { FieldFrame } from './TextField';

interface FileOptionsFieldsProps {
  options: FileOptions;
  onChange: (options: FileOptions) => void;
}

const FORMAT_SEGMENTS = EXPORT_FORMATS.map((value) => ({ value, label: value.toUpperCase() }));

/** The format of an export and, for an image, its resolution. */
export function FileOptionsFields({ options, onChange }: FileOptionsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const qualitySegments = EXPORT_QUALITIES.map((value) => ({ value, label: t(`export.qualities.${value}`) }));
  return (
    <>
      <FieldFrame label={t('export.format')} hint={t(`export.formatHints.${options.format}`)}>
        <SegmentedControl
          options={FORMAT_SEGMENTS}
          value={options.format}
          onChange={(format) => onChange({ ...options, format })}
        />
      </FieldFrame>
      {options.format !== 'pdf' && (
        <FieldFrame label={t('export.quality')} hint={t(`export.qualityHints.${options.quality}`)}>
          <SegmentedControl
            options={qualitySegments}
            value={options.quality}
            onChange={(quality) => onChange({ ...options, quality })}
          />
        </FieldFrame>
      )}
    </>
  );
}
