import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { useTranslation } from '../../hooks/useTranslation';
import type { EditorExit } from './hooks/useEditorExit';

export function LeaveSheet({ exit }: { exit: EditorExit }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={exit.isPromptOpen}
      title={t('editor.leave.title')}
      onClose={exit.keepEditing}
      footer={
        <>
          <Button label={t('editor.leave.keep')} onPress={exit.keepDraft} />
          <Button
            label={t('editor.leave.discard')}
            icon="trash-outline"
            variant="secondary"
            onPress={exit.discardDraft}
          />
          <Button label={t('common.keepEditing')} variant="plain" onPress={exit.keepEditing} />
        </>
      }
    >
      <AppText tone="secondary">{t('editor.leave.message')}</AppText>
    </Sheet>
  );
}
