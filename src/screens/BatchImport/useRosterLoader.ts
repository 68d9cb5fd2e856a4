import { useState } from 'react';
import { hasErrorCode } from '../../domain/errors';
import { yieldToEventLoop } from '../../domain/progress';
import { useAction } from '../../hooks/useAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { readRosterContent, type LoadedRoster, type RosterFile, type RosterSource } from '../../roster';
import { pickRosterFile } from '../../services/batch/pickRosterFile';

interface LoadFailure {
  error: unknown;
  /** The file to read again once the user has chosen its encoding. */
  undecodedFile: RosterFile | null;
}

export interface RosterLoader {
  isLoading: boolean;
  failure: LoadFailure | null;
  /** Without a source, opens the file picker. */
  loadRoster: (source?: RosterSource, encoding?: string) => void;
  clearFailure: () => void;
}

/** Reads a list and passes it to `onLoad`. An error of either becomes `failure`. */
export function useRosterLoader(onLoad: (loaded: LoadedRoster) => Promise<void>): RosterLoader {
  const context = useServiceContext();
  const [failure, setFailure] = useState<LoadFailure | null>(null);

  async function readSource(source: RosterSource, encoding?: string): Promise<void> {
    // Parsing is synchronous, so the busy state is drawn first.
    await yieldToEventLoop();
    try {
      const sourceName = source.kind === 'file' ? source.fileName : '';
      await onLoad({ origin: source.kind, sourceName, content: readRosterContent(source, encoding) });
    } catch (error) {
      const needsEncoding = source.kind === 'file' && hasErrorCode(error, 'encodingRequired');
      setFailure({ error, undecodedFile: needsEncoding ? source : null });
    }
  }

  const load = useAction(
    async (givenSource?: RosterSource, encoding?: string) => {
      setFailure(null);
      const source = givenSource ?? (await pickRosterFile(context));
      if (source) await readSource(source, encoding);
    },
    (error) => setFailure({ error, undecodedFile: null }),
  );

  return { isLoading: load.isRunning, failure, loadRoster: load.run, clearFailure: () => setFailure(null) };
}
