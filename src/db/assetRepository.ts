import type { Asset } from '../domain/assets';
import type { Database } from './database';
import { insertRow, updateRow } from './rows';

type AssetRow = Omit<Asset, 'artwork' | 'authorizedConfirmed'> & {
  artwork: string;
  authorizedConfirmed: number;
};

function toRow(asset: Asset): AssetRow {
  return {
    ...asset,
    artwork: JSON.stringify(asset.artwork),
    authorizedConfirmed: Number(asset.authorizedConfirmed),
  };
}

function toAsset(row: AssetRow): Asset {
  return { ...row, artwork: JSON.parse(row.artwork), authorizedConfirmed: row.authorizedConfirmed === 1 };
}

export function insertAsset(database: Database, asset: Asset): void {
  insertRow(database, 'assets', toRow(asset));
}

export function updateAsset(database: Database, asset: Asset): void {
  updateRow(database, 'assets', asset.id, toRow(asset));
}

export function deleteAsset(database: Database, assetId: string): void {
  database.runStatement('DELETE FROM assets WHERE id = ?', [assetId]);
}

export function findAsset(database: Database, assetId: string): Asset | null {
  const row = database.selectFirstRow<AssetRow>('SELECT * FROM assets WHERE id = ?', [assetId]);
  return row && toAsset(row);
}

/** Returns the newest asset first. */
export function listAssets(database: Database): Asset[] {
  return database
    .selectRows<AssetRow>('SELECT * FROM assets ORDER BY createdAt DESC, rowid DESC')
    .map(toAsset);
}
