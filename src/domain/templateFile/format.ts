// docs/template-format.md describes this format.
import { z } from 'zod';
import { ASSET_KINDS } from '../assets';
import { PATTERN_IDS } from '../designOptions';
import { designSchema, relativeBoxSchema } from '../designSchema';
import { AppError } from '../errors';
import { BYTES_PER_MEGABYTE, MAX_TEMPLATE_FILE_MEGABYTES, MAX_TEMPLATE_NAME_LENGTH } from '../limits';
import { normalizeLine, REPLACEMENT_CHARACTER } from '../text';

const FORMAT_NAME = 'conferra-template';
const FORMAT_VERSION = 1;
const FILE_START = `{"format":"${FORMAT_NAME}"`;
/** Enough characters to hold FILE_START in an indented file. */
const START_SAMPLE_LENGTH = 200;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.unknown().optional() });

const sharedDesignSchema = designSchema.omit({ background: true, slots: true }).extend({
  background: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('builtin'), patternId: z.enum(PATTERN_IDS) }),
    z.object({ kind: z.literal('image'), jpegBase64: z.string().regex(/^\/9j\/[A-Za-z0-9+/]+={0,2}$/) }),
  ]),
  slotBoxes: z.record(z.enum(ASSET_KINDS), relativeBoxSchema.nullable()),
});

const templateFileSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  name: z.string().max(MAX_TEMPLATE_NAME_LENGTH).overwrite(normalizeLine).min(1),
  design: sharedDesignSchema,
});

/** A design as a file holds it. It has no property for an asset, a path or a field value. */
export type SharedDesign = z.infer<typeof sharedDesignSchema>;

export interface TemplateFile {
  name: string;
  design: SharedDesign;
}

export function assertTemplateFileSize(byteCount: number): void {
  if (byteCount <= MAX_TEMPLATE_FILE_MEGABYTES * BYTES_PER_MEGABYTE) return;
  throw new AppError(
    'templateTooLarge',
    `byteCount must be at most ${MAX_TEMPLATE_FILE_MEGABYTES} MB, received ${byteCount}`,
    { values: { limit: MAX_TEMPLATE_FILE_MEGABYTES } },
  );
}

export function serializeTemplateFile({ name, design }: TemplateFile): string {
  const json = JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, name, design });
  // The parser takes a literal replacement character for a decoding error.
  return json.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const start = text.slice(0, START_SAMPLE_LENGTH).replace(/\s/g, '').slice(0, FILE_START.length);
    const code = FILE_START.startsWith(start) ? 'templateDamaged' : 'templateUnrelated';
    throw new AppError(code, 'text must be valid JSON', { cause });
  }
}

/** Drops unknown keys. Throws `templateUnrelated`, `templateNewerVersion` or `templateDamaged`. */
export function parseTemplateFile(text: string): TemplateFile {
  const content = parseJson(text);
  const header = headerSchema.safeParse(content).data;
  if (!header) throw new AppError('templateUnrelated', `format must be "${FORMAT_NAME}"`);
  if (typeof header.version === 'number' && header.version > FORMAT_VERSION) {
    throw new AppError(
      'templateNewerVersion',
      `version must be at most ${FORMAT_VERSION}, received ${header.version}`,
    );
  }
  if (text.includes(REPLACEMENT_CHARACTER))
    throw new AppError('templateDamaged', 'text must be decoded from valid UTF-8');

  const { data: file, error } = templateFileSchema.safeParse(content);
  if (error) throw new AppError('templateDamaged', z.prettifyError(error));
  return { name: file.name, design: file.design };
}
