import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { StoredImage } from '../domain/assets';
import { hasErrorCode } from '../domain/errors';
import { useAction } from '../hooks/useAction';
import { useServiceContext } from '../hooks/useServiceContext';
import { useTranslation } from '../hooks/useTranslation';
import { importImage, type ImageOrigin } from '../services/images/importImage';
import { useColors } from '../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { RowGroup } from './RowGroup';

interface ImageOriginRowsProps {
  origins?: ImageOrigin[];
  /** In pixels. */
  maxEdgeLength: number;
  onImport: (image: StoredImage) => void;
}

type ImportState =
  | { status: 'idle' }
  | { status: 'running' | 'cancelled'; origin: ImageOrigin }
  | { status: 'failed'; error: unknown };

const ORIGIN_ICONS: Record<ImageOrigin, IconName> = {
  scanner: 'scan-outline',
  photos: 'images-outline',
  files: 'folder-open-outline',
};

function FailureNotice({ error }: { error: unknown }): ReactElement {
  const { t, describeError } = useTranslation();
  const { appLinks } = useServiceContext();
  const openSettings = useAction(() => appLinks.openAppSettings());
  const isPermissionError = hasErrorCode(error, 'photoAccessDenied', 'cameraAccessDenied');
  const action = isPermissionError
    ? { label: t('common.openSettings'), onPress: openSettings.run }
    : undefined;
  return (
    <Notice tone={isPermissionError ? 'warning' : 'danger'} message={describeError(error)} action={action} />
  );
}

/** The ways to bring an image into the app, with the outcome of the last attempt above them. */
export function ImageOriginRows({
  origins = ['photos', 'files'],
  maxEdgeLength,
  onImport,
}: ImageOriginRowsProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const colors = useColors();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  const importFrom = useAction(
    async (origin: ImageOrigin) => {
      setState({ status: 'running', origin });
      const image = await importImage(context, origin, maxEdgeLength);
      setState(image ? { status: 'idle' } : { status: 'cancelled', origin });
      if (image) onImport(image);
    },
    (error) => setState({ status: 'failed', error }),
  );

  // On Android, a scanner that cannot start reports a cancellation, so that one gets a hint.
  const isScanCancelled = state.status === 'cancelled' && state.origin === 'scanner';
  const runningOrigin = state.status === 'running' ? state.origin : null;
  return (
    <>
      {state.status === 'failed' && <FailureNotice error={state.error} />}
      {isScanCancelled && <Notice tone="info" message={t('imageOrigins.scanCancelled')} />}
      <RowGroup>
        {origins.map((origin) => (
          <ListRow
            key={origin}
            icon={ORIGIN_ICONS[origin]}
            title={t(`imageOrigins.${origin}`)}
            trailing={origin === runningOrigin ? <ActivityIndicator color={colors.accentText} /> : undefined}
            onPress={() => importFrom.run(origin)}
          />
        ))}
      </RowGroup>
    </>
  );
}
