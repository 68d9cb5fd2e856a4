import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/TextButton';
import { useAction } from '../../hooks/useAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme';

/** App Review requires both links wherever a subscription is sold. */
export function LegalLinks(): ReactElement {
  const navigation = useStackNavigation();
  const { billing } = useServiceContext();
  const { t } = useTranslation();
  const openTermsPage = useAction(() => billing.openTermsPage());
  return (
    <View style={styles.links}>
      <TextButton label={t('pro.termsOfUse')} onPress={openTermsPage.run} />
      <TextButton label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    marginVertical: -SPACING.sm,
  },
});
