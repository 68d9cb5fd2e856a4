import type { Size } from './geometry';

/** A design has one slot for each kind of asset. */
export const ASSET_KINDS = ['seal', 'logo', 'signature'] as const;
export type AssetKind = (typeof ASSET_KINDS)[number];

/** The order in which screens list the kinds. */
export const ASSET_DISPLAY_ORDER: AssetKind[] = ['seal', 'signature', 'logo'];

export const SEAL_SHAPES = ['round', 'square'] as const;
export type SealShape = (typeof SEAL_SHAPES)[number];

export const SEAL_BORDERS = ['single', 'double', 'scalloped'] as const;
export type SealBorder = (typeof SEAL_BORDERS)[number];

export const MAX_SEAL_LINE_COUNT = 3;
export const MAX_SEAL_LINE_LENGTH = 20;

/** An immutable image file with its size in pixels. */
export interface StoredImage extends Size {
  /** `images/<id>.png` or `images/<id>.jpg`, relative to the document directory. */
  path: string;
}

export interface SealArtwork {
  kind: 'seal';
  shape: SealShape;
  lines: string[];
  color: string;
  border: SealBorder;
}

/** A drawn signature, cropped to `width` by `height`. */
export interface InkArtwork extends Size {
  kind: 'ink';
  /** SVG path data of the filled outline of the strokes. */
  pathData: string;
  color: string;
}

export interface ImageArtwork {
  kind: 'image';
  image: StoredImage;
}

export type AssetArtwork = SealArtwork | InkArtwork | ImageArtwork;

export interface Asset {
  id: string;
  kind: AssetKind;
  artwork: AssetArtwork;
  authorizedConfirmed: boolean;
  createdAt: string;
}
