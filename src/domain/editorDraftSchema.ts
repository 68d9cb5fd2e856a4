import { z } from 'zod';
import { designSchema } from './designSchema';
import type { EditorDraft } from './editorDraft';
import { batchValuesSchema, extraValuesSchema } from './recordSchemas';

const targetSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.enum(['newCertificate', 'newBatch', 'editTemplate']), templateId: z.string() }),
  z.object({ mode: z.literal('editBatch'), batchId: z.string() }),
  z.object({ mode: z.literal('correct'), certificateId: z.string() }),
]);

/** A draft is stored before validation, so its name may be empty or too long. */
export const editorDraftSchema = z.object({
  target: targetSchema,
  title: z.string(),
  updatedAt: z.iso.datetime(),
  design: designSchema,
  values: batchValuesSchema.extend({ name: z.string(), extra: extraValuesSchema }),
}) satisfies z.ZodType<EditorDraft>;
