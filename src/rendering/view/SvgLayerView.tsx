import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import type { Gradient, Paint, Shape } from '../shapes';
import { collectGradients } from './collectGradients';
import { getBoxStyle } from './getBoxStyle';
import type { SvgLayer } from './viewLayers';

interface SvgLayerViewProps {
  layer: SvgLayer;
  scale: number;
}

function renderGradient(gradient: Gradient, id: string): ReactElement {
  const stops = gradient.stops.map(({ offset, color }, index) => (
    <Stop key={index} offset={offset} stopColor={color} />
  ));
  if (gradient.kind === 'radial') {
    return (
      <RadialGradient key={id} id={id}>
        {stops}
      </RadialGradient>
    );
  }
  const { x1, y1, x2, y2 } = gradient;
  return (
    <LinearGradient key={id} id={id} x1={x1} y1={y1} x2={x2} y2={y2}>
      {stops}
    </LinearGradient>
  );
}

function renderShapes(shapes: Shape[], formatPaint: (paint?: Paint) => string): ReactElement[] {
  return shapes.map((shape, index) =>
    shape.kind === 'group' ? (
      <G key={index} transform={`matrix(${shape.transform.join(' ')})`}>
        {renderShapes(shape.children, formatPaint)}
      </G>
    ) : (
      <Path
        key={index}
        d={shape.pathData}
        fill={formatPaint(shape.fill)}
        fillRule={shape.fillRule}
        stroke={formatPaint(shape.stroke)}
        strokeWidth={shape.strokeWidth}
        strokeLinecap={shape.isRounded ? 'round' : undefined}
        strokeLinejoin={shape.isRounded ? 'round' : undefined}
        opacity={shape.opacity}
      />
    ),
  );
}

const ShapeList = memo(function ShapeList({ shapes }: { shapes: Shape[] }): ReactElement {
  const instanceId = useId().replace(/\W/g, '');
  const gradients = collectGradients(shapes);
  const getGradientId = (gradient: Gradient): string =>
    `gradient${instanceId}-${gradients.indexOf(gradient)}`;
  const formatPaint = (paint: Paint = 'none'): string =>
    typeof paint === 'string' ? paint : `url(#${getGradientId(paint)})`;

  return (
    <>
      {gradients.length > 0 && (
        <Defs>{gradients.map((gradient) => renderGradient(gradient, getGradientId(gradient)))}</Defs>
      )}
      {renderShapes(shapes, formatPaint)}
    </>
  );
});

export function SvgLayerView({ layer, scale }: SvgLayerViewProps): ReactElement {
  const { x, y, width, height } = layer.box;
  // Svg truncates a numeric width and height to integers, so it takes its size from a parent.
  return (
    <View style={getBoxStyle(layer.box, scale)}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`} preserveAspectRatio="none">
        {layer.shapeLists.map((shapes, index) => (
          <ShapeList key={index} shapes={shapes} />
        ))}
      </Svg>
    </View>
  );
}
