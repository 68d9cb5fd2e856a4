import { decodeCodePointTable, type CodePointTable } from './codePointTable';
import encodedMetricsByFaceId from './faceMetrics.generated.json';
import type { BundledFaceId } from './faces';

/** All lengths are positive and in em. */
export interface FaceMetrics<Table = CodePointTable> {
  ascent: number;
  descent: number;
  /** Has an entry for every code point that the face covers. */
  advances: Table;
  /** How far a letter, such as a swash capital, extends beyond its advance. */
  leftOverhangs: Table;
  rightOverhangs: Table;
}

export type EncodedFaceMetrics = FaceMetrics<string>;

const metricsByFaceId: Partial<Record<BundledFaceId, FaceMetrics>> = {};

function decodeFaceMetrics(encoded: EncodedFaceMetrics): FaceMetrics {
  return {
    ...encoded,
    advances: decodeCodePointTable(encoded.advances),
    leftOverhangs: decodeCodePointTable(encoded.leftOverhangs),
    rightOverhangs: decodeCodePointTable(encoded.rightOverhangs),
  };
}

export function getFaceMetrics(faceId: BundledFaceId): FaceMetrics {
  return (metricsByFaceId[faceId] ??= decodeFaceMetrics(encodedMetricsByFaceId[faceId]));
}
