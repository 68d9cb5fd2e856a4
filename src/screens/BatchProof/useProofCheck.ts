import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { getPercent, isCancellation, type Progress } from '../../domain/progress';
import { useServiceContext } from '../../hooks/useServiceContext';
import { stageRecipients } from '../../services/batch/draftRoster';
import { checkProofs, type ProofFlag } from '../../services/batch/proofBatch';

export interface ProofReport extends Progress {
  flags: ProofFlag[];
}

export interface ProofCheck {
  /** Null until the recipients are staged. */
  report: ProofReport | null;
  error: unknown;
  startCheck: () => void;
  stopCheck: () => void;
}

/** Stages the recipients and checks their certificates in the background, anew whenever the screen gains focus. */
export function useProofCheck(batchId: string): ProofCheck {
  const { database, clock } = useServiceContext();
  const [report, setReport] = useState<ProofReport | null>(null);
  const [error, setError] = useState<unknown>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const stopCheck = useCallback(() => controllerRef.current?.abort(), []);

  const startCheck = useCallback(async () => {
    stopCheck();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const flags: ProofFlag[] = [];
    let shownPercent = -1;

    function showProgress(progress: Progress): void {
      const percent = getPercent(progress);
      if (percent > shownPercent) setReport({ ...progress, flags: [...flags] });
      shownPercent = percent;
    }

    setError(null);
    try {
      await stageRecipients(database, batchId, { signal });
      await checkProofs(database, batchId, clock.getTime(), {
        signal,
        onFlag: (flag) => flags.push(flag),
        onProgress: showProgress,
      });
    } catch (failure) {
      if (!isCancellation(failure)) setError(failure);
    }
  }, [database, clock, batchId, stopCheck]);

  useFocusEffect(
    useCallback(() => {
      startCheck();
      return stopCheck;
    }, [startCheck, stopCheck]),
  );

  return { report, error, startCheck, stopCheck };
}
