// A backup holds rows as SQLite stores them: a flag is 0 or 1, and a JSON column is its exact text.
import { z } from 'zod';
import { draftRosterSchema } from '../../roster/draftRosterSchema';
import { ASSET_KINDS } from '../assets';
import { assetArtworkSchema, designSchema } from '../designSchema';
import { editorDraftSchema } from '../editorDraftSchema';
import { BATCH_STATUSES, CERTIFICATE_STATUSES } from '../records';
import { batchValuesSchema, extraValuesSchema, fieldMapSchema } from '../recordSchemas';

/** Boxes are computed, not typed in. One far outside the page is harmless, and must not prevent a backup. */
function isBoxRangeIssue({ code, path }: z.core.$ZodIssue): boolean {
  return path.at(-2) === 'box' && (code === 'too_big' || code === 'too_small');
}

function createJsonTextSchema(contentSchema: z.ZodType): z.ZodType<string> {
  return z.string().refine((text) => {
    try {
      const { error } = contentSchema.safeParse(JSON.parse(text));
      return !error || error.issues.every(isBoxRangeIssue);
    } catch {
      return false;
    }
  }, 'Expected JSON text that matches the schema of the column');
}

const idSchema = z.string().min(1);
const flagSchema = z.literal([0, 1]);
const timestampSchema = z.iso.datetime();
const designTextSchema = createJsonTextSchema(designSchema);
const extraTextSchema = createJsonTextSchema(extraValuesSchema);

/** Every table but `settings`, which is in the manifest. Each follows the tables that it references. */
export const BACKUP_TABLE_NAMES = [
  'serialCounters',
  'assets',
  'templates',
  'designs',
  'drafts',
  'batches',
  'batchRosters',
  'recipients',
  'certificates',
  'logEntries',
] as const;
export type BackupTableName = (typeof BACKUP_TABLE_NAMES)[number];

interface BackupTable {
  /** Lower for tables with larger rows, so that one page is a short task. */
  rowsPerPage: number;
  rowSchema: z.ZodObject;
}

export const BACKUP_TABLES: Record<BackupTableName, BackupTable> = {
  serialCounters: {
    rowsPerPage: 500,
    rowSchema: z.object({ year: z.int(), lastSeq: z.int().nonnegative() }),
  },
  assets: {
    rowsPerPage: 25,
    rowSchema: z.object({
      id: idSchema,
      kind: z.enum(ASSET_KINDS),
      artwork: createJsonTextSchema(assetArtworkSchema),
      authorizedConfirmed: flagSchema,
      createdAt: timestampSchema,
    }),
  },
  templates: {
    rowsPerPage: 25,
    rowSchema: z.object({
      id: idSchema,
      name: z.string(),
      design: designTextSchema,
      importHash: z.string().nullable(),
      createdAt: timestampSchema,
    }),
  },
  designs: {
    rowsPerPage: 25,
    rowSchema: z.object({ id: idSchema, design: designTextSchema }),
  },
  drafts: {
    rowsPerPage: 25,
    rowSchema: z.object({ id: idSchema, content: createJsonTextSchema(editorDraftSchema) }),
  },
  batches: {
    rowsPerPage: 100,
    rowSchema: z.object({
      id: idSchema,
      title: z.string(),
      templateId: z.string(),
      designId: idSchema,
      sharedValues: createJsonTextSchema(batchValuesSchema),
      fieldMap: createJsonTextSchema(fieldMapSchema).nullable(),
      parentBatchId: idSchema.nullable(),
      status: z.enum(BATCH_STATUSES),
      createdAt: timestampSchema,
    }),
  },
  batchRosters: {
    rowsPerPage: 1,
    rowSchema: z.object({
      batchId: idSchema,
      isStaged: flagSchema,
      content: createJsonTextSchema(draftRosterSchema),
    }),
  },
  recipients: {
    rowsPerPage: 500,
    rowSchema: z.object({
      id: idSchema,
      batchId: idSchema,
      rowIndex: z.int().nonnegative(),
      name: z.string(),
      group: z.string().nullable(),
      organization: z.string().nullable(),
      phone: z.string().nullable(),
      extra: extraTextSchema,
    }),
  },
  certificates: {
    rowsPerPage: 500,
    rowSchema: z.object({
      id: idSchema,
      batchId: idSchema.nullable(),
      recipientId: idSchema.nullable(),
      templateId: z.string(),
      designId: idSchema,
      year: z.int(),
      seqNo: z.int(),
      serial: z.string(),
      docTitle: z.string(),
      name: z.string(),
      ...batchValuesSchema.shape,
      extra: extraTextSchema,
      phone: z.string().nullable(),
      status: z.enum(CERTIFICATE_STATUSES),
      issuedAt: timestampSchema,
      sentAt: timestampSchema.nullable(),
      deliveredAt: timestampSchema.nullable(),
      correctedAt: timestampSchema.nullable(),
    }),
  },
  logEntries: {
    rowsPerPage: 500,
    rowSchema: z.object({
      id: idSchema,
      certificateId: idSchema,
      year: z.int(),
      seqNo: z.int(),
      serial: z.string(),
      recipientName: z.string(),
      docTitle: z.string(),
      batchTitle: z.string(),
      issuedAt: timestampSchema,
      deliveredAt: timestampSchema.nullable(),
      correctedAt: timestampSchema.nullable(),
      voided: flagSchema,
      searchText: z.string(),
    }),
  },
};

export function listColumnNames(tableName: BackupTableName): string[] {
  return Object.keys(BACKUP_TABLES[tableName].rowSchema.shape);
}

export function createPageSchema(tableName: BackupTableName): z.ZodType<object[]> {
  return z.array(BACKUP_TABLES[tableName].rowSchema);
}
