import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { TextField } from '../../components/TextField';
import { MAX_SERIAL_AFFIX_LENGTH } from '../../domain/serialForm';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme';
import type { SerialForm } from './useSerialForm';

const AFFIXES = ['prefix', 'suffix'] as const;

/** The prefix and suffix inputs, or without Pro a row that opens the paywall. */
export function AffixFields({ form }: { form: SerialForm }): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  if (!form.isTextAllowed) {
    return (
      <RowGroup>
        <ListRow
          icon="lock-closed-outline"
          title={t('serialFormat.customText')}
          subtitle={t('errors.proRequired')}
          onPress={() => navigation.navigate('Paywall', { feature: 'customSerialText' })}
        />
      </RowGroup>
    );
  }
  return (
    <View style={styles.fields}>
      {AFFIXES.map((affix) => {
        const problem = form.problems[affix];
        return (
          <TextField
            key={affix}
            label={t(`serialFormat.${affix}`)}
            value={form.format[affix]}
            error={problem && t(`errors.${problem}`)}
            maxLength={MAX_SERIAL_AFFIX_LENGTH}
            autoCorrect={false}
            onChangeText={(text) => form.changeFormat({ [affix]: text })}
            style={styles.field}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', gap: SPACING.md }, field: { flex: 1 } });
