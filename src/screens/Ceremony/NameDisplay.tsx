import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Database } from '../../db/database';
import type { BatchEntry } from '../../domain/batchEntries';
import type { Size } from '../../domain/geometry';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { layoutCeremonyName } from '../../rendering/layoutCeremonyName';
import { TextLineView } from '../../rendering/view/TextLineView';
import { readAwardTitle } from '../../services/certificate/certificateDetail';
import { CEREMONY_COLORS, SPACING } from '../../theme';

export function NameDisplay({ entry }: { entry: BatchEntry }): ReactElement {
  const { language } = useTranslation();
  const [space, setSpace] = useState<Size | null>(null);
  const awardTitle = useDatabaseQuery(
    useCallback((database: Database) => readAwardTitle(database, entry.id), [entry.id]),
  );
  const captions = [entry.group, awardTitle].filter(Boolean);
  const texts = { name: entry.name, caption: captions.join('\n') };
  const lines = space ? layoutCeremonyName(texts, CEREMONY_COLORS, space) : [];
  return (
    <View
      accessible
      role="heading"
      aria-label={[entry.name, ...captions].join(', ')}
      onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}
      style={styles.display}
    >
      {lines.map((line, index) => (
        <TextLineView key={index} line={line} scale={1} language={language} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, marginVertical: SPACING.md, direction: 'ltr', userSelect: 'none' },
});
