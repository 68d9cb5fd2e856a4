import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RadioRow } from '../../components/ChoiceRows';
import { LanguageList } from '../../components/LanguageList';
import { ScreenLayout } from '../../components/layouts/ScreenLayout';
import { RowGroup } from '../../components/RowGroup';
import { getDeviceLanguage } from '../../domain/deviceLocale';
import { LANGUAGE_NAMES } from '../../domain/languages';
import { useSidePadding } from '../../hooks/useContentWidth';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useSettings } from '../../hooks/useSettings';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';
import { useTranslation } from '../../hooks/useTranslation';

export function LanguageScreen(): ReactElement {
  const context = useServiceContext();
  const { t } = useTranslation();
  const settings = useSettings();
  const changeSettings = useSettingsUpdate();
  const paddingHorizontal = useSidePadding();
  const { bottom } = useSafeAreaInsets();
  const deviceLanguageRow = (
    <RowGroup>
      <RadioRow
        title={t('settings.deviceLanguage')}
        subtitle={LANGUAGE_NAMES[getDeviceLanguage(context.getLocales())]}
        isChecked={settings.language === null}
        onPress={() => changeSettings({ language: null })}
      />
    </RowGroup>
  );
  return (
    <ScreenLayout title={t('settings.language')}>
      <View style={{ flex: 1, paddingHorizontal, paddingBottom: bottom }}>
        <LanguageList
          value={settings.language}
          header={deviceLanguageRow}
          onChange={(language) => changeSettings({ language })}
        />
      </View>
    </ScreenLayout>
  );
}
