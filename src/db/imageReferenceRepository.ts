import type { Database } from './database';

const IMAGE_PATH = /images\/[a-z0-9-]+\.(?:png|jpg)/g;

/** The expression equals that of the index `designsByImagePaths`, so SQLite reads the index and no design. */
export const DESIGN_IMAGE_PATHS_QUERY = `
  SELECT DISTINCT json_extract(
    design,
    '$.background.image.path',
    '$.slots.seal.asset.artwork.image.path',
    '$.slots.logo.asset.artwork.image.path',
    '$.slots.signature.asset.artwork.image.path'
  ) AS json FROM designs`;

const JSON_QUERIES = [
  'SELECT artwork AS json FROM assets',
  'SELECT design AS json FROM templates',
  'SELECT content AS json FROM drafts',
  DESIGN_IMAGE_PATHS_QUERY,
];

/** Returns the path of every image that an asset, template, draft or design snapshot uses, once each. */
export function listReferencedImagePaths(database: Database): string[] {
  const rows = JSON_QUERIES.flatMap((sql) => database.selectRows<{ json: string }>(sql));
  return [...new Set(rows.flatMap(({ json }) => json.match(IMAGE_PATH) ?? []))];
}
