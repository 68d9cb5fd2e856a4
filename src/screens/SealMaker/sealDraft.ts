import type { AssetArtwork, SealArtwork, SealShape, StoredImage } from '../../domain/assets';
import { INK_COLORS } from '../../domain/inkColors';

/** Holds the input of every tab, so that switching tabs loses none. */
export interface SealDraft extends Pick<SealArtwork, 'lines' | 'color' | 'border'> {
  tab: SealShape | 'upload';
  image: StoredImage | null;
}

const EMPTY_DRAFT: SealDraft = {
  tab: 'round',
  lines: ['', '', ''],
  color: INK_COLORS.red,
  border: 'double',
  image: null,
};

export function createSealDraft(replacedArtwork: AssetArtwork | undefined, isUpload: boolean): SealDraft {
  if (replacedArtwork?.kind === 'seal') {
    const { shape, lines, color, border } = replacedArtwork;
    return {
      tab: shape,
      lines: EMPTY_DRAFT.lines.map((_, index) => lines[index] ?? ''),
      color,
      border,
      image: null,
    };
  }
  if (replacedArtwork?.kind === 'image')
    return { ...EMPTY_DRAFT, tab: 'upload', image: replacedArtwork.image };
  return isUpload ? { ...EMPTY_DRAFT, tab: 'upload' } : EMPTY_DRAFT;
}

/** Returns null on the upload tab until an image is chosen. */
export function getDraftArtwork({ tab, image, lines, color, border }: SealDraft): AssetArtwork | null {
  if (tab === 'upload') return image && { kind: 'image', image };
  return { kind: 'seal', shape: tab, lines, color, border };
}

export function hasNewContent(draft: SealDraft, initialDraft: SealDraft): boolean {
  return (
    draft.image !== initialDraft.image ||
    draft.lines.some((line, index) => line !== initialDraft.lines[index])
  );
}
