import { z } from 'zod';
import { designSchema } from './designSchema';
import type { EditorDraft } from './editorDraft';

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
  values: z.object({
    name: z.string(),
    group: z.string(),
    organization: z.string(),
    date: z.iso.date(),
    signerName: z.string(),
    extra: z.record(z.string(), z.string()),
  }),
}) satisfies z.ZodType<EditorDraft>;
