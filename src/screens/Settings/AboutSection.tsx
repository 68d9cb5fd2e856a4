import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { SettingsSection } from './SettingsSection';

export function AboutSection(): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const [isDisclaimerOpen, setIsDisclaimerOpen] = useState(false);
  const version = Constants.expoConfig?.version;
  return (
    <>
      <SettingsSection title={t('settings.sections.about')}>
        <ListRow
          icon="alert-circle-outline"
          title={t('disclaimer.title')}
          onPress={() => setIsDisclaimerOpen(true)}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="library-outline"
          title={t('settings.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
        {version && (
          <ListRow
            icon="information-circle-outline"
            title={t('common.appName')}
            subtitle={t('settings.version', { version })}
          />
        )}
      </SettingsSection>
      <Sheet
        isOpen={isDisclaimerOpen}
        title={t('disclaimer.title')}
        footer={<Button label={t('common.done')} onPress={() => setIsDisclaimerOpen(false)} />}
        onClose={() => setIsDisclaimerOpen(false)}
      >
        <AppText tone="secondary">{t('disclaimer.text')}</AppText>
      </Sheet>
    </>
  );
}
