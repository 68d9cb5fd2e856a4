import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyle } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { PromptSheet } from '../../components/sheets/PromptSheet';
import { MAX_LINE_LENGTH } from '../../domain/limits';
import type { Certificate } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import { RADII, SPACING } from '../../theme';
import { NAME_PLACEHOLDER, type Sender } from './useSender';

/** Shows the text message for `certificate`. An edit applies to the following recipients too. */
export function MessageCard({
  certificate,
  sender,
}: {
  certificate: Certificate;
  sender: Sender;
}): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <PressableSurface
        accessibilityHint={t('sending.editMessage')}
        onPress={() => setIsEditing(true)}
        style={[useCardStyle(), styles.card]}
      >
        <View style={styles.texts}>
          <AppText variant="caption" tone="secondary">
            {t('textMessage.message')}
          </AppText>
          <AppText variant="detail" numberOfLines={2}>
            {sender.buildMessage(certificate)}
          </AppText>
        </View>
        <Icon name="create-outline" size={20} tone="accent" />
      </PressableSurface>
      <PromptSheet
        isOpen={isEditing}
        title={t('sending.editMessage')}
        label={t('textMessage.message')}
        hint={t('sending.messageHint', { placeholder: NAME_PLACEHOLDER })}
        maxLength={MAX_LINE_LENGTH}
        initialValue={sender.messageTemplate}
        onSubmit={sender.setMessageTemplate}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  texts: { flex: 1 },
});
