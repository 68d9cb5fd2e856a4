import type { ReactElement } from 'react';
import { ProgressSheet } from '../../components/sheets/ProgressSheet';
import type { TaskState } from '../../hooks/useLongTask';

/** Opens with the first progress report, so it does not flash for a write that fits one chunk. */
export function BulkProgressSheet({ title, task }: { title: string; task: TaskState }): ReactElement {
  const isRunning = task.isRunning && task.progress !== null;
  return <ProgressSheet title={title} task={{ ...task, isRunning }} unit="percent" />;
}
