import { getCertificate } from '../../db/certificateRepository';
import { AppError } from '../../domain/errors';
import type { FileOptions } from '../../domain/exportFormats';
import type { TaskControl } from '../../domain/progress';
import type { ComposeResult } from '../../platform/messageComposer';
import { markSent } from './deliveryStatus';
import { exportCertificate } from './exportCertificate';
import type { ServiceContext } from '../serviceContext';

/** The share sheet does not report a cancellation, so the certificate is sent whenever the sheet returns. */
export async function shareCertificate(
  context: ServiceContext,
  certificateId: string,
  options: FileOptions,
  control: TaskControl = {},
): Promise<void> {
  await context.shareSheet.shareFile(await exportCertificate(context, certificateId, options, control));
  markSent(context.database, certificateId, context.clock.getTime());
}

/** Opens the composer with the stored phone number, if any. Every result but `cancelled` counts as sent. */
export async function textCertificate(
  context: ServiceContext,
  certificateId: string,
  { body, ...options }: FileOptions & { body: string },
  control: TaskControl = {},
): Promise<ComposeResult> {
  const { database, messageComposer, clock } = context;
  const { phone } = getCertificate(database, certificateId);
  const attachment = await exportCertificate(context, certificateId, options, control);
  const result = await messageComposer.composeMessage({ phone, body, attachment }).catch((cause: unknown) => {
    throw new AppError('composerFailed', `composeMessage rejected for certificateId ${certificateId}`, {
      cause,
    });
  });
  if (result !== 'cancelled') markSent(database, certificateId, clock.getTime());
  return result;
}
