import { useState } from 'react';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { createDraftRoster, type DraftRoster, type LoadedRoster, type TableOptions } from '../../roster';
import { findDraftRoster, findInheritedFieldMap, saveDraftRoster } from '../../services/batch/draftRoster';

export interface RosterEditor {
  roster: DraftRoster | null;
  hasFixes: boolean;
  saveRoster: (roster: DraftRoster) => void;
  /** Asks first if fixes would be lost, and resolves to whether the roster was replaced. */
  replaceRoster: (roster: DraftRoster) => Promise<boolean>;
  /** Matches the columns of `loaded`, then replaces the roster. */
  importRoster: (loaded: LoadedRoster, options?: TableOptions) => Promise<boolean>;
}

/** Stores every change at once. The roster can be megabytes and has no other writer, so it is read only once. */
export function useRosterEditor(batchId: string): RosterEditor {
  const { database } = useServiceContext();
  const requestConfirmation = useConfirmation();
  const { t } = useTranslation();
  const [roster, setRoster] = useState(() => findDraftRoster(database, batchId));
  const hasFixes = Object.keys(roster?.fixes ?? {}).length > 0;

  function saveRoster(newRoster: DraftRoster): void {
    saveDraftRoster(database, batchId, newRoster);
    setRoster(newRoster);
  }

  async function replaceRoster(newRoster: DraftRoster): Promise<boolean> {
    const isConfirmed =
      !hasFixes ||
      (await requestConfirmation({
        title: t('roster.source.replaceTitle'),
        message: t('roster.source.replaceMessage'),
        confirmLabel: t('roster.source.replace'),
        isDestructive: true,
      }));
    if (isConfirmed) saveRoster(newRoster);
    return isConfirmed;
  }

  function importRoster(loaded: LoadedRoster, options?: TableOptions): Promise<boolean> {
    return replaceRoster(createDraftRoster(loaded, findInheritedFieldMap(database, batchId), options));
  }

  return { roster, hasFixes, saveRoster, replaceRoster, importRoster };
}
