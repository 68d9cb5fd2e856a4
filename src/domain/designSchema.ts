// These schemas check designs that come from a file. Their bounds are wider than the input limits of the
// Editor, so that they accept everything the app stores. Every string that reaches markup has a closed format.
import { z } from 'zod';
import { ASSET_KINDS, MAX_SEAL_LINE_COUNT, SEAL_BORDERS, SEAL_SHAPES, type AssetArtwork } from './assets';
import type { CertificateDesign } from './design';
import {
  COMPOSITION_IDS,
  DATE_STYLES,
  EMBLEM_IDS,
  FIELD_IDS,
  FONT_IDS,
  FRAME_ID,
  ORIENTATIONS,
  PALETTE_IDS,
  PAPERS,
  PATTERN_IDS,
  TEXT_ALIGNMENTS,
  TYPE_PAIRING_IDS,
  WORDING_FIELD_IDS,
} from './designOptions';
import { LANGUAGE_TAGS } from './languages';
import { MAX_BODY_LENGTH, MAX_FONT_SIZE, MAX_LINE_LENGTH, MAX_MASK_COUNT } from './limits';

const MAX_IMAGE_EDGE_LENGTH = 8000;

const colorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

export const imagePathSchema = z.string().regex(/^images\/[a-z0-9-]{1,64}\.(png|jpg)$/);

const coordinateSchema = z.number().min(-1).max(2);
const extentSchema = z.number().positive().max(2);
export const relativeBoxSchema = z.object({
  x: coordinateSchema,
  y: coordinateSchema,
  width: extentSchema,
  height: extentSchema,
});

const edgeLengthSchema = z.int().min(1).max(MAX_IMAGE_EDGE_LENGTH);
const storedImageSchema = z.object({
  path: imagePathSchema,
  width: edgeLengthSchema,
  height: edgeLengthSchema,
});

export const assetArtworkSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('seal'),
    shape: z.enum(SEAL_SHAPES),
    lines: z.array(z.string().max(MAX_LINE_LENGTH)).min(1).max(MAX_SEAL_LINE_COUNT),
    color: colorSchema,
    border: z.enum(SEAL_BORDERS),
  }),
  z.object({
    kind: z.literal('ink'),
    width: z.number().positive(),
    height: z.number().positive(),
    pathData: z.string().regex(/^[A-Za-z0-9 ,.+-]*$/),
    color: colorSchema,
  }),
  z.object({ kind: z.literal('image'), image: storedImageSchema }),
]) satisfies z.ZodType<AssetArtwork>;

const fieldOverrideSchema = z
  .object({
    box: relativeBoxSchema,
    fontId: z.enum(FONT_IDS),
    fontSize: z.number().positive().max(MAX_FONT_SIZE),
    color: colorSchema,
    align: z.enum(TEXT_ALIGNMENTS),
    isHidden: z.boolean(),
  })
  .partial();

export const designSchema = z.object({
  language: z.enum(LANGUAGE_TAGS),
  dateStyle: z.enum(DATE_STYLES),
  paper: z.enum(PAPERS),
  orientation: z.enum(ORIENTATIONS),
  frameId: z.literal(Object.values(FRAME_ID)),
  paletteId: z.enum(PALETTE_IDS),
  compositionId: z.enum(COMPOSITION_IDS),
  typePairingId: z.enum(TYPE_PAIRING_IDS),
  emblemId: z.enum(EMBLEM_IDS).nullable(),
  background: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('builtin'), patternId: z.enum(PATTERN_IDS) }),
    z.object({
      kind: z.literal('image'),
      image: storedImageSchema,
      masks: z.array(z.object({ box: relativeBoxSchema, color: colorSchema })).max(MAX_MASK_COUNT),
    }),
  ]),
  wording: z.record(z.enum(WORDING_FIELD_IDS), z.string().max(2 * MAX_BODY_LENGTH)),
  fieldOverrides: z.partialRecord(z.enum(FIELD_IDS), fieldOverrideSchema),
  slots: z.record(
    z.enum(ASSET_KINDS),
    z.object({
      box: relativeBoxSchema.nullable(),
      asset: z.object({ id: z.string(), artwork: assetArtworkSchema }).nullable(),
    }),
  ),
}) satisfies z.ZodType<CertificateDesign>;
