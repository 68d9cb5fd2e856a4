import { useDeferredValue, useMemo, type ReactElement } from 'react';
import type { StyleChanges } from '../../../editing/restyleDesign';
import { useDesign, usePreview } from '../editorContext';
import { useRestyle } from '../hooks/useRestyle';
import { OptionStrip } from './OptionStrip';
import { DesignTile } from './optionTiles';

interface DesignStripProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  /** Must keep its identity. */
  getChanges: (option: Option) => StyleChanges;
  isBackdropOnly?: boolean;
}

const TILE_WIDTHS = { landscape: 112, portrait: 72 };

/** A choice between thumbnails of the user's own certificate. They are redrawn after the canvas. */
export function DesignStrip<Option>({
  getChanges,
  isBackdropOnly,
  ...stripProps
}: DesignStripProps<Option>): ReactElement {
  const design = useDeferredValue(useDesign());
  const values = useDeferredValue(usePreview().values);
  const restyle = useRestyle();
  const { options } = stripProps;
  const changesByIndex = useMemo(() => options.map(getChanges), [options, getChanges]);
  const width = TILE_WIDTHS[design.orientation];
  return (
    <OptionStrip
      {...stripProps}
      key={design.orientation}
      optionWidth={width}
      onChange={(option) => restyle(getChanges(option))}
      renderOption={(option) => (
        <DesignTile
          design={design}
          values={values}
          changes={changesByIndex[options.indexOf(option)]}
          width={width}
          isBackdropOnly={isBackdropOnly}
        />
      )}
    />
  );
}
