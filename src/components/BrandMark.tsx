import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { BRAND_MARK_SIZE, buildBrandMarkShapes } from '../rendering/brandMark';
import { SvgLayerView } from '../rendering/view/SvgLayerView';
import type { SvgLayer } from '../rendering/view/viewLayers';

interface BrandMarkProps {
  size: number;
}

function buildLayer(): SvgLayer {
  const box = { x: 0, y: 0, width: BRAND_MARK_SIZE, height: BRAND_MARK_SIZE };
  return { kind: 'svg', box, shapeLists: [buildBrandMarkShapes()] };
}

/** The app icon as a decoration, hidden from screen readers. */
export function BrandMark({ size }: BrandMarkProps): ReactElement {
  const layer = useMemo(() => buildLayer(), []);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <SvgLayerView layer={layer} scale={size / BRAND_MARK_SIZE} />
    </View>
  );
}
