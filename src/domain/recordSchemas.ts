import { z } from 'zod';
import { COLUMN_ROLES, type BatchValues, type FieldMap } from './records';

export const batchValuesSchema = z.object({
  group: z.string(),
  organization: z.string(),
  date: z.iso.date(),
  signerName: z.string(),
}) satisfies z.ZodType<BatchValues>;

export const extraValuesSchema = z.record(z.string(), z.string());

export const fieldMapSchema = z.object({
  columns: z.array(z.object({ header: z.string(), role: z.enum(COLUMN_ROLES) })),
  isLastNameFirst: z.boolean(),
}) satisfies z.ZodType<FieldMap>;
