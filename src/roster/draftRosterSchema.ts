import { z } from 'zod';
import { fieldMapSchema } from '../domain/recordSchemas';
import { DELIMITERS, ROSTER_ORIGINS, type DraftRoster } from './types';

const cellsSchema = z.array(z.string());
const rowNumberSchema = z.int().positive();

const sheetSchema = z.object({
  name: z.string(),
  columnLabels: cellsSchema,
  rows: z.array(
    z.object({ rowNumber: rowNumberSchema, cells: cellsSchema, isFixed: z.boolean().optional() }),
  ),
});

/** The JSON in `batchRosters.content`. */
export const draftRosterSchema: z.ZodType<DraftRoster> = z.object({
  origin: z.enum(ROSTER_ORIGINS),
  sourceName: z.string(),
  content: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('text'), text: z.string() }),
    z.object({ kind: z.literal('workbook'), sheets: z.array(sheetSchema).min(1) }),
  ]),
  sheetName: z.string().nullable(),
  delimiter: z.enum(DELIMITERS).nullable(),
  mapping: fieldMapSchema.extend({ headerRowNumber: rowNumberSchema.nullable() }),
  fixes: z.record(z.string(), cellsSchema),
});
