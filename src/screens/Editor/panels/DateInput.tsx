import type { ReactElement } from 'react';
import { DateField } from '../../../components/DateField';
import type { CalendarDate } from '../../../domain/calendarDate';
import { useTranslation } from '../../../hooks/useTranslation';
import { useEditorActions, usePreview } from '../editorContext';

export function DateInput(): ReactElement {
  const { t } = useTranslation();
  const { editContent } = useEditorActions();

  function changeDate(date: CalendarDate): void {
    editContent(({ design, values }) => ({ design, values: { ...values, date } }));
  }

  return <DateField label={t('fields.date')} value={usePreview().values.date} onChange={changeDate} />;
}
