import { readFileSync } from 'node:fs';
import initSqlJs, { type SqlJsStatic } from 'sql.js';

let sqlJs: SqlJsStatic | undefined;

export async function loadSqlJs(): Promise<void> {
  const wasmFile = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));
  sqlJs = await initSqlJs({ wasmBinary: new Uint8Array(wasmFile).buffer });
}

export function getSqlJs(): SqlJsStatic {
  if (!sqlJs) throw new Error('loadSqlJs must resolve before a database is created');
  return sqlJs;
}
