import { useState, type ReactElement } from 'react';
import { LanguageList } from '../../../components/LanguageList';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { showToast } from '../../../components/ToastHost';
import { DATE_STYLES, type DateStyle } from '../../../domain/designOptions';
import { LANGUAGE_NAMES, type LanguageTag } from '../../../domain/languages';
import { translateDesign } from '../../../editing/translateDesign';
import { useTranslation } from '../../../hooks/useTranslation';
import { formatCertificateDate } from '../../../i18n/dates';
import { useDesign, useEditor, useEditorActions, usePreview } from '../editorContext';

/** The language of the certificate and the style of its date. */
export function LanguageRows(): ReactElement {
  const { t } = useTranslation();
  const { templateId } = useEditor().session;
  const design = useDesign();
  const { date } = usePreview().values;
  const { editDesign } = useEditorActions();
  const [openSheet, setOpenSheet] = useState<'language' | 'dateStyle' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const formatExample = (dateStyle: DateStyle): string =>
    formatCertificateDate(date, design.language, dateStyle);
  const dateStyles = DATE_STYLES.filter(
    (dateStyle) => dateStyle === 'long' || formatExample(dateStyle) !== formatExample('long'),
  );

  function changeLanguage(language: LanguageTag): void {
    closeSheet();
    if (language === design.language) return;
    const translation = translateDesign(design, language, templateId);
    editDesign(() => translation.design);
    if (translation.hasUntranslatedText) showToast('info', t('editor.wordingKept'));
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="language-outline"
          title={t('editor.language')}
          subtitle={LANGUAGE_NAMES[design.language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="calendar-outline"
          title={t('editor.dateStyle')}
          subtitle={formatExample(design.dateStyle)}
          onPress={() => setOpenSheet('dateStyle')}
        />
      </RowGroup>
      <Sheet isOpen={openSheet === 'language'} title={t('editor.language')} hasList onClose={closeSheet}>
        <LanguageList value={design.language} onChange={changeLanguage} />
      </Sheet>
      <OptionSheet
        isOpen={openSheet === 'dateStyle'}
        title={t('editor.dateStyle')}
        options={dateStyles.map((value) => ({ value, title: formatExample(value) }))}
        value={dateStyles.includes(design.dateStyle) ? design.dateStyle : 'long'}
        onChange={(dateStyle) => editDesign((current) => ({ ...current, dateStyle }))}
        onClose={closeSheet}
      />
    </>
  );
}
