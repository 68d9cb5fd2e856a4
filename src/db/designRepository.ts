import type { CertificateDesign } from '../domain/design';
import { generateId } from '../domain/ids';
import type { Database } from './database';
import { insertRow } from './rows';

/** Stores an immutable snapshot of `design` and returns its id. */
export function insertDesign(database: Database, design: CertificateDesign): string {
  const id = generateId();
  insertRow(database, 'designs', { id, design: JSON.stringify(design) });
  return id;
}

export function getDesign(database: Database, designId: string): CertificateDesign {
  const row = database.selectFirstRow<{ design: string }>('SELECT design FROM designs WHERE id = ?', [
    designId,
  ]);
  if (!row) throw new RangeError(`designId must name a stored design, received ${designId}`);
  return JSON.parse(row.design);
}

export function deleteUnreferencedDesigns(database: Database): void {
  database.runStatement(
    `DELETE FROM designs
     WHERE NOT EXISTS (SELECT 1 FROM certificates WHERE designId = designs.id)
       AND id NOT IN (SELECT designId FROM batches)`,
  );
}
