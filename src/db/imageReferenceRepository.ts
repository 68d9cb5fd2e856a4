import type { Database } from './database';

/** A whole JSON string, so that wording which mentions such a path does not match. */
const IMAGE_PATH = /"(images\/[a-z0-9-]+\.(?:png|jpg))"/g;

/** The expression equals that of the index `designsByImagePaths`, so SQLite reads the index and no design. */
export function buildDesignImagesQuery(schemaName: string): string {
  return `SELECT DISTINCT json_extract(
    design,
    '$.background.image.path',
    '$.slots.seal.asset.artwork.image.path',
    '$.slots.logo.asset.artwork.image.path',
    '$.slots.signature.asset.artwork.image.path'
  ) AS json FROM ${schemaName}.designs`;
}

/**
 * Returns the path of every image that an asset, template, draft or design snapshot uses, once each.
 * `schemaName` selects an attached database.
 */
export function listReferencedImagePaths(database: Database, schemaName: string = 'main'): string[] {
  const queries = [
    `SELECT artwork AS json FROM ${schemaName}.assets`,
    `SELECT design AS json FROM ${schemaName}.templates`,
    `SELECT content AS json FROM ${schemaName}.drafts`,
    buildDesignImagesQuery(schemaName),
  ];
  const rows = queries.flatMap((sql) => database.selectRows<{ json: string }>(sql));
  return [...new Set(rows.flatMap(({ json }) => [...json.matchAll(IMAGE_PATH)].map(([, path]) => path)))];
}
