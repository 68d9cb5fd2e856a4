import type { ReactElement } from 'react';
import { getPercent } from '../../domain/progress';
import type { TaskState } from '../../hooks/useLongTask';
import { useTranslation } from '../../hooks/useTranslation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Sheet } from './Sheet';

interface ProgressSheetProps {
  title: string;
  task: TaskState;
  /** `percent` suits a task whose units mean nothing to the user, such as bytes. */
  unit?: 'count' | 'percent';
}

/** Is open while `task` runs. Only Cancel closes it, so a stray tap cannot abort the task. */
export function ProgressSheet({ title, task, unit = 'count' }: ProgressSheetProps): ReactElement {
  const { t } = useTranslation();
  const { completedCount, totalCount } = task.progress ?? { completedCount: 0, totalCount: 0 };

  function describeProgress(): string {
    if (totalCount === 0) return t('common.preparing');
    if (unit === 'percent')
      return t('common.percent', { percent: getPercent({ completedCount, totalCount }) });
    return t('common.position', { current: completedCount, total: totalCount });
  }

  return (
    <Sheet
      isOpen={task.isRunning}
      title={title}
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={task.cancel} />}
    >
      <Card>
        <AppText variant="title">{describeProgress()}</AppText>
        <ProgressBar label={title} completedCount={completedCount} totalCount={totalCount} />
        <AppText variant="detail" tone="secondary">
          {t('common.keepAppOpen')}
        </AppText>
      </Card>
    </Sheet>
  );
}
