import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { AppError } from '../../domain/errors';
import { useTranslation } from '../../hooks/useTranslation';
import type { TranslationKey } from '../../i18n/translator';
import { EncodingChooser } from './EncodingChooser';
import type { RosterLoader } from './useRosterLoader';

const HINT_KEYS: Partial<Record<string, TranslationKey>> = {
  empty: 'roster.errorHints.empty',
  unreadable: 'roster.errorHints.unreadable',
  passwordProtected: 'roster.errorHints.passwordProtected',
  rosterTooLarge: 'roster.errorHints.tooLarge',
  tooManyColumns: 'roster.errorHints.tooLarge',
};

export function LoadFailureNotice({ loader }: { loader: RosterLoader }): ReactElement | null {
  const { t, describeError } = useTranslation();
  if (!loader.failure) return null;
  const { error, undecodedFile } = loader.failure;
  if (undecodedFile) {
    return (
      <EncodingChooser
        bytes={undecodedFile.bytes}
        onChoose={(encoding) => loader.loadRoster(undecodedFile, encoding)}
      />
    );
  }
  const hintKey = error instanceof AppError ? HINT_KEYS[error.code] : undefined;
  return <Notice tone="danger" title={describeError(error)} message={hintKey && t(hintKey)} />;
}
