import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { LANGUAGE_NAMES } from '../../domain/languages';
import { APPEARANCES } from '../../domain/settings';
import { useSettings } from '../../hooks/useSettings';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { SettingsSection } from './SettingsSection';

export function AppSection(): ReactElement {
  const navigation = useStackNavigation();
  const { t, language } = useTranslation();
  const { appearance } = useSettings();
  const changeSettings = useSettingsUpdate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsSection title={t('settings.sections.app')}>
        <ListRow
          icon="language-outline"
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          icon="contrast-outline"
          title={t('settings.appearance')}
          subtitle={t(`settings.appearances.${appearance}`)}
          onPress={() => setIsSheetOpen(true)}
        />
      </SettingsSection>
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, title: t(`settings.appearances.${value}`) }))}
        value={appearance}
        onChange={(value) => changeSettings({ appearance: value })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
