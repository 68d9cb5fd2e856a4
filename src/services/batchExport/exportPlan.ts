import { getBatch } from '../../db/batchRepository';
import { getCertificate } from '../../db/certificateRepository';
import type { Database } from '../../db/database';
import { getDesign } from '../../db/designRepository';
import { listExportEntries } from '../../db/exportEntryRepository';
import type { CertificateDesign } from '../../domain/design';
import { filterEntriesByScope, type ExportScope } from '../../domain/exportScope';
import type { Certificate } from '../../domain/records';
import { layoutCertificate } from '../../rendering/layoutCertificate';
import { layoutForPreprintedPaper } from '../../rendering/layoutForPreprintedPaper';
import type { Scene } from '../../rendering/scene';

export interface BatchSelection {
  batchId: string;
  scope: ExportScope;
  /** Omits the frame and the background. */
  isPaperPreprinted: boolean;
}

export interface PlannedPage {
  certificateId: string;
  /** The position in the whole export. */
  pageIndex: number;
}

/** The pages of one design snapshot. They have one page size and one backdrop, so they are printed together. */
export interface DesignSection {
  design: CertificateDesign;
  isPaperPreprinted: boolean;
  pages: PlannedPage[];
}

export interface ExportPlan {
  /** The batch title, with the group if the export is of one group. */
  title: string;
  pageCount: number;
  sections: DesignSection[];
}

export function planExport(
  database: Database,
  { batchId, scope, isPaperPreprinted }: BatchSelection,
): ExportPlan {
  const entries = filterEntriesByScope(listExportEntries(database, batchId), scope);
  if (entries.length === 0) throw new RangeError(`scope must match a certificate of batchId ${batchId}`);

  const sectionsByDesignId: Record<string, DesignSection> = {};
  entries.forEach(({ certificateId, designId }, pageIndex) => {
    sectionsByDesignId[designId] ??= { design: getDesign(database, designId), isPaperPreprinted, pages: [] };
    sectionsByDesignId[designId].pages.push({ certificateId, pageIndex });
  });

  const { title } = getBatch(database, batchId);
  return {
    title: scope.kind === 'group' ? `${title} ${scope.group}` : title,
    pageCount: entries.length,
    sections: Object.values(sectionsByDesignId),
  };
}

export function layoutPlannedPage(
  database: Database,
  { design, isPaperPreprinted }: DesignSection,
  { certificateId }: PlannedPage,
): { certificate: Certificate; scene: Scene } {
  const certificate = getCertificate(database, certificateId);
  const layoutScene = isPaperPreprinted ? layoutForPreprintedPaper : layoutCertificate;
  return { certificate, scene: layoutScene(design, certificate) };
}
