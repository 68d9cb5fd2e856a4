import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LANGUAGE_NAMES, type LanguageTag } from '../domain/languages';
import { ENGLISH_LANGUAGE_NAMES, searchLanguages } from '../domain/searchLanguages';
import { useTranslation } from '../hooks/useTranslation';
import { SIZES, SPACING } from '../theme';
import { RadioRow } from './ChoiceRows';
import { RowGroup } from './RowGroup';
import { SearchField } from './SearchField';
import { EmptyView } from './states/EmptyView';

interface LanguageListProps {
  /** Null checks no language. */
  value: LanguageTag | null;
  onChange: (language: LanguageTag) => void;
  /** Scrolls above the languages while there is no query. */
  header?: ReactNode;
}

function getEnglishSubtitle(language: LanguageTag): string | undefined {
  const englishName = ENGLISH_LANGUAGE_NAMES[language];
  return englishName === LANGUAGE_NAMES[language] ? undefined : englishName;
}

/** A search field over a scrolling list of languages. It fills its parent, which supplies the gutters. */
export function LanguageList({ value, onChange, header }: LanguageListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const languages = searchLanguages(query);
  return (
    <View style={styles.list}>
      <SearchField placeholder={t('languageList.search')} value={query} onChangeText={setQuery} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {query === '' && header}
        {languages.length === 0 && <EmptyView icon="language-outline" title={t('languageList.noMatch')} />}
        <RowGroup>
          {languages.map((language) => (
            <RadioRow
              key={language}
              title={LANGUAGE_NAMES[language]}
              subtitle={getEnglishSubtitle(language)}
              isChecked={language === value}
              onPress={() => onChange(language)}
            />
          ))}
        </RowGroup>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: SPACING.md },
  scroller: { marginHorizontal: -SIZES.gutter },
  content: { gap: SPACING.md, paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.lg },
});
