export interface GradientStop {
  offset: number;
  color: string;
}

/** Coordinates are fractions of the bounding box of the shape. A radial gradient is centred in that box. */
export type Gradient =
  | { kind: 'linear'; x1: number; y1: number; x2: number; y2: number; stops: GradientStop[] }
  | { kind: 'radial'; stops: GradientStop[] };

/** A `#RRGGBB` colour or a gradient. */
export type Paint = string | Gradient;

/** The SVG matrix `a b c d e f`. */
export type Matrix = readonly [number, number, number, number, number, number];

export interface PathStyle {
  /** An absent fill or stroke is not painted. */
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  /** Rounds both line caps and line joins. */
  isRounded?: boolean;
  fillRule?: 'evenodd';
  opacity?: number;
}

export interface PathShape extends PathStyle {
  kind: 'path';
  pathData: string;
}

export interface GroupShape {
  kind: 'group';
  transform: Matrix;
  children: Shape[];
}

export type Shape = PathShape | GroupShape;
