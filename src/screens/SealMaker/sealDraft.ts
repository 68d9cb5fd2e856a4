import type { AssetArtwork, SealArtwork, SealShape, StoredImage } from '../../domain/assets';

export const SEAL_COLORS = [
  { name: 'red', color: '#C1272D' },
  { name: 'navy', color: '#1B2A56' },
  { name: 'green', color: '#14594A' },
  { name: 'gold', color: '#A67C2B' },
  { name: 'black', color: '#1A1A1A' },
] as const;

/** Holds the input of every tab, so that switching tabs loses none. */
export interface SealDraft extends Pick<SealArtwork, 'lines' | 'color' | 'border'> {
  tab: SealShape | 'upload';
  image: StoredImage | null;
}

const EMPTY_DRAFT: SealDraft = {
  tab: 'round',
  lines: ['', '', ''],
  color: SEAL_COLORS[0].color,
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
