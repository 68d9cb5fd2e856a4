import type { CertificateDesign } from './design';
import type { Paper } from './designOptions';
import type { Size } from './geometry';

export const EXPORT_FORMATS = ['pdf', 'png', 'jpg'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_QUALITIES = ['screen', 'print'] as const;
export type ExportQuality = (typeof EXPORT_QUALITIES)[number];

export interface FileOptions {
  format: ExportFormat;
  /** Has no effect on a PDF, which is vector. */
  quality: ExportQuality;
}

export const ATTACHMENT_KINDS = ['image', 'pdf'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

/** The image is a small JPG, because MMS refuses large files. */
export const ATTACHMENT_OPTIONS: Record<AttachmentKind, FileOptions> = {
  image: { format: 'jpg', quality: 'screen' },
  pdf: { format: 'pdf', quality: 'print' },
};

export const MIME_TYPES: Record<ExportFormat | 'zip', string> = {
  pdf: 'application/pdf',
  png: 'image/png',
  jpg: 'image/jpeg',
  zip: 'application/zip',
};

export const DOTS_PER_INCH: Record<ExportQuality, number> = { screen: 150, print: 300 };

const MILLIMETERS_PER_INCH = 25.4;
const PORTRAIT_INCH_SIZES: Record<Paper, Size> = {
  a4: { width: 210 / MILLIMETERS_PER_INCH, height: 297 / MILLIMETERS_PER_INCH },
  letter: { width: 8.5, height: 11 },
};

export function getPixelSize(
  { paper, orientation }: Pick<CertificateDesign, 'paper' | 'orientation'>,
  quality: ExportQuality,
): Size {
  const width = Math.round(PORTRAIT_INCH_SIZES[paper].width * DOTS_PER_INCH[quality]);
  const height = Math.round(PORTRAIT_INCH_SIZES[paper].height * DOTS_PER_INCH[quality]);
  return orientation === 'portrait' ? { width, height } : { width: height, height: width };
}
