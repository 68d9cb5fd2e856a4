import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { MenuButton, type MenuItem } from '../../components/sheets/MenuSheet';
import { PromptSheet } from '../../components/sheets/PromptSheet';
import { useDiscardConfirmation } from '../../components/sheets/useDiscardConfirmation';
import { showToast } from '../../components/ToastHost';
import { MAX_TEMPLATE_NAME_LENGTH } from '../../domain/limits';
import { truncateText } from '../../domain/text';
import { getActualValues } from '../../editing/preview';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { createCustomTemplate } from '../../services/templates/customTemplates';
import { redactDesign } from '../../services/templateFile/redactDesign';
import { useEditor, useEditorActions, useEditorState } from './editorContext';

/** In a narrower window or with larger text, Redo moves to the menu to leave space for the title. */
const MIN_REDO_BUTTON_WINDOW_WIDTH = 375;

/** Undo, redo and the menu of the title bar. */
export function EditorActionButtons({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { database, clock } = useServiceContext();
  const confirmDiscard = useDiscardConfirmation();
  const { session } = useEditor();
  const { past, present, future } = useEditorState((state) => state.history);
  const hasChanges = useEditorState((state) => state.hasChanges);
  const { undo, redo } = useEditorActions();
  const [isNamePromptOpen, setIsNamePromptOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const hasRedoButton = width / fontScale >= MIN_REDO_BUTTON_WINDOW_WIDTH;
  const { design } = present;
  const values = getActualValues(present, session);

  function saveAsTemplate(name: string): void {
    const redacted = redactDesign(database, { name, design, values });
    createCustomTemplate(database, { name, design: redacted.design }, clock.getTime());
    showToast('success', t('editor.templateSaved'));
  }

  function shareTemplate(): void {
    navigation.navigate('ShareTemplate', {
      name: session.title,
      design,
      values,
    });
  }

  async function discardChanges(): Promise<void> {
    if (await confirmDiscard(t('editor.leave.discardMessage'))) onDiscard();
  }

  const items: MenuItem[] = [
    { icon: 'bookmark-outline', title: t('editor.saveAsTemplate'), onPress: () => setIsNamePromptOpen(true) },
    { icon: 'share-outline', title: t('common.shareTemplate'), onPress: shareTemplate },
  ];
  if (!hasRedoButton && future.length > 0) {
    items.unshift({ icon: 'arrow-redo-outline', title: t('editor.redo'), onPress: redo });
  }
  if (hasChanges || session.isRestored) {
    items.push({
      icon: 'trash-outline',
      title: t('editor.leave.discard'),
      isDestructive: true,
      onPress: discardChanges,
    });
  }

  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label={t('common.undo')}
        isDisabled={past.length === 0}
        onPress={undo}
      />
      {hasRedoButton && (
        <IconButton
          icon="arrow-redo-outline"
          label={t('editor.redo')}
          isDisabled={future.length === 0}
          onPress={redo}
        />
      )}
      <MenuButton title={session.title} items={items} />
      <PromptSheet
        isOpen={isNamePromptOpen}
        title={t('editor.saveAsTemplate')}
        label={t('common.templateName')}
        initialValue={truncateText(session.title, MAX_TEMPLATE_NAME_LENGTH)}
        maxLength={MAX_TEMPLATE_NAME_LENGTH}
        onSubmit={saveAsTemplate}
        onClose={() => setIsNamePromptOpen(false)}
      />
    </>
  );
}
