import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BatchEntry } from '../../domain/batchEntries';
import type { Size } from '../../domain/geometry';
import { useTranslation } from '../../hooks/useTranslation';
import { layoutCeremonyName } from '../../rendering/layoutCeremonyName';
import { TextLineView } from '../../rendering/view/TextLineView';
import { CEREMONY_COLORS, SPACING } from '../../theme';

export function NameDisplay({ entry }: { entry: BatchEntry }): ReactElement {
  const { language } = useTranslation();
  const [space, setSpace] = useState<Size | null>(null);
  const lines = space ? layoutCeremonyName(entry, CEREMONY_COLORS, space) : [];
  return (
    <View
      accessible
      role="heading"
      aria-label={[entry.name, entry.group].filter(Boolean).join(', ')}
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
