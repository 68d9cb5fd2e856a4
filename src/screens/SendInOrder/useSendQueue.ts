import { useCallback, useState } from 'react';
import type { Database } from '../../db/database';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTapCooldown } from '../../hooks/useTapCooldown';
import { markDelivered, markSkipped, undoDelivery } from '../../services/certificate/deliveryStatus';
import { findQueueItem, type QueueItem } from '../../services/batch/sendQueue';

/** Longer than the interval of a double tap, and shorter than reading a name. */
const COOLDOWN_MS = 500;

interface QueueStep {
  item: QueueItem;
  outcome: 'delivered' | 'skipped';
}

export interface SendQueue {
  /** Null after the last recipient. */
  item: QueueItem | null;
  lastStep: QueueStep | null;
  /** True just after `item` has changed, when a tap may still be meant for the previous one. */
  isCoolingDown: boolean;
  recordStep: (step: QueueStep) => void;
  undoStep: (step: QueueStep) => void;
  moveToRow: (rowIndex: number) => void;
}

/** Walks through the undelivered certificates of a batch, from the first. */
export function useSendQueue(batchId: string): SendQueue {
  const { database, clock, haptics } = useServiceContext();
  const [startRowIndex, setStartRowIndex] = useState(0);
  const [lastStep, setLastStep] = useState<QueueStep | null>(null);
  const currentItem = useDatabaseQuery(
    useCallback(
      (source: Database) => findQueueItem(source, batchId, startRowIndex),
      [batchId, startRowIndex],
    ),
  );
  const isCoolingDown = useTapCooldown(currentItem?.certificate.id ?? 'summary', COOLDOWN_MS);

  function moveToRow(rowIndex: number): void {
    setStartRowIndex(rowIndex);
    setLastStep(null);
  }

  const record = useAction(({ item, outcome }: QueueStep) => {
    if (outcome === 'delivered') {
      markDelivered(database, item.certificate.id, clock.getTime());
      haptics.signalSuccess();
    } else {
      markSkipped(database, item.certificate.id);
    }
    setStartRowIndex(item.rowIndex + 1);
    setLastStep({ item, outcome });
  });

  const undo = useAction(({ item: { certificate, rowIndex } }: QueueStep) => {
    undoDelivery(database, certificate.id);
    if (certificate.status === 'skipped') markSkipped(database, certificate.id);
    moveToRow(rowIndex);
  });

  return {
    item: currentItem,
    lastStep,
    isCoolingDown,
    recordStep: record.run,
    undoStep: undo.run,
    moveToRow,
  };
}
