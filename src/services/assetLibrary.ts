import { insertAsset, updateAsset } from '../db/assetRepository';
import type { Database } from '../db/database';
import { listCustomTemplates, updateCustomTemplate } from '../db/templateRepository';
import { MAX_SEAL_LINE_LENGTH, type Asset, type SealArtwork } from '../domain/assets';
import { AppError } from '../domain/errors';
import { generateId } from '../domain/ids';
import { normalizeLine } from '../domain/text';
import { splitGraphemes } from '../rendering/text/graphemes';

export { deleteAsset, findAsset, listAssets } from '../db/assetRepository';

export interface AssetInput extends Pick<Asset, 'kind' | 'artwork'> {
  /** Required for a seal, whether made or uploaded. */
  authorizedConfirmed?: boolean;
  replacedAssetId?: string;
}

export function findSealLineError(line: string): AppError | null {
  const length = splitGraphemes(normalizeLine(line)).length;
  if (length <= MAX_SEAL_LINE_LENGTH) return null;
  return new AppError(
    'sealLineTooLong',
    `line must have at most ${MAX_SEAL_LINE_LENGTH} graphemes, received ${length}`,
    {
      values: { limit: MAX_SEAL_LINE_LENGTH },
    },
  );
}

function validateSeal(seal: SealArtwork): SealArtwork {
  const lines = seal.lines.map(normalizeLine);
  if (lines.every((line) => line === '')) throw new AppError('sealEmpty', 'lines must not all be empty');
  const lineError = lines.map(findSealLineError).find(Boolean);
  if (lineError) throw lineError;
  return { ...seal, lines };
}

function replaceInCustomTemplates(database: Database, { id, kind, artwork }: Asset): void {
  for (const template of listCustomTemplates(database)) {
    const { design } = template;
    if (design.slots[kind].asset?.id !== id) continue;
    const slots = { ...design.slots, [kind]: { ...design.slots[kind], asset: { id, artwork } } };
    updateCustomTemplate(database, { ...template, design: { ...design, slots } });
  }
}

/**
 * Adds an asset to the library, or replaces one there and in the user's templates. Issued certificates and
 * batches hold their own copy of the artwork, and never change.
 */
export function saveAsset(database: Database, input: AssetInput, now: Date): Asset {
  const { kind, replacedAssetId, authorizedConfirmed = false } = input;
  const artwork = input.artwork.kind === 'seal' ? validateSeal(input.artwork) : input.artwork;
  if (kind === 'seal' && !authorizedConfirmed) {
    throw new AppError('sealNotAuthorized', 'authorizedConfirmed must be true for a seal');
  }

  const asset = {
    id: replacedAssetId ?? generateId(),
    kind,
    artwork,
    authorizedConfirmed,
    createdAt: now.toISOString(),
  };
  database.runTransaction(() => {
    if (replacedAssetId) {
      updateAsset(database, asset);
      replaceInCustomTemplates(database, asset);
    } else {
      insertAsset(database, asset);
    }
  });
  return asset;
}
