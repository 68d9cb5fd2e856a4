import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { CertificateDesign } from '../../domain/design';
import { AppError, hasErrorCode } from '../../domain/errors';
import { MAX_FORM_EDGE_LENGTH } from '../../domain/limits';
import {
  assertTemplateFileSize,
  parseTemplateFile,
  type SharedDesign,
  type TemplateFile,
} from '../../domain/templateFile/format';
import { fromSharedDesign } from '../../domain/templateFile/sharedDesign';
import { joinUri } from '../../platform/fileUris';
import { storeImage } from '../images/storeImage';
import { runInScratchDirectory } from '../files/outputFiles';
import { readExternalFile, type ExternalFile } from '../files/readExternalFile';
import type { ServiceContext } from '../serviceContext';
import type { NamedDesign } from './redactDesign';

export { findTemplateByImportHash } from '../../db/templateRepository';

export interface OpenedTemplate extends NamedDesign {
  importHash: string;
}

/** iOS copies a file that another app opens here into this directory, and leaves its removal to the app. */
const IOS_INBOX_PATH = 'Inbox';
const HASHED_IMAGE_LENGTH = 8192;

/** Hashing megabytes would stall the UI without a JIT, so an image counts by its length and its end. */
function computeImportHash(file: TemplateFile): string {
  const json = JSON.stringify(file, (key, value) =>
    key === 'jpegBase64' ? [value.length, value.slice(-HASHED_IMAGE_LENGTH)] : value,
  );
  return bytesToHex(sha256(utf8ToBytes(json)));
}

async function storeBackground(
  context: ServiceContext,
  background: SharedDesign['background'],
): Promise<CertificateDesign['background']> {
  if (background.kind === 'builtin') return background;
  try {
    const image = await runInScratchDirectory(context.fileStore, (directoryUri) => {
      const sourceUri = joinUri(directoryUri, 'form.jpg');
      context.fileStore.writeBase64(sourceUri, background.jpegBase64);
      return storeImage(context, sourceUri, { maxEdgeLength: MAX_FORM_EDGE_LENGTH });
    });
    return { kind: 'image', image, masks: [] };
  } catch (cause) {
    if (hasErrorCode(cause, 'diskFull')) throw cause;
    throw new AppError('templateDamaged', 'jpegBase64 must be a decodable image within the size limit', {
      cause,
    });
  }
}

/** Returns the template in `text`, ready to draw. The database is unchanged, and an unused image is removed at the next launch. */
export async function openTemplateText(context: ServiceContext, text: string): Promise<OpenedTemplate> {
  const file = parseTemplateFile(text);
  const design = fromSharedDesign(file.design, await storeBackground(context, file.design.background));
  // A hidden title is not shared, but the log still needs one.
  const title = design.fieldOverrides.title?.isHidden ? file.name : design.wording.title;
  return {
    name: file.name,
    design: { ...design, wording: { ...design.wording, title } },
    importHash: computeImportHash(file),
  };
}

/** iOS does not let an app delete the inbox directory itself. */
function deleteInboxFiles({ fileStore }: ServiceContext): void {
  const inboxUri = fileStore.getDocumentUri(IOS_INBOX_PATH);
  fileStore.listNames(inboxUri).forEach((name) => fileStore.deleteFile(joinUri(inboxUri, name)));
}

export async function openTemplateFile(context: ServiceContext, file: ExternalFile): Promise<OpenedTemplate> {
  try {
    const bytes = await readExternalFile(context.fileStore, file, assertTemplateFileSize);
    return await openTemplateText(context, legacyHookDecode(bytes, 'utf-8'));
  } finally {
    deleteInboxFiles(context);
  }
}
