import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { GroupedRow } from '../../components/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { useTranslation } from '../../hooks/useTranslation';
import type { BatchListing } from '../../services/batch/batchQueries';
import { SourceRow } from './SourceRow';

interface SourceSheetProps {
  isOpen: boolean;
  sources: BatchListing[];
  onChoose: (source: BatchListing) => void;
  onClose: () => void;
}

export function SourceSheet({ sources, onChoose, ...sheetProps }: SourceSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('nextBatch.chooseSource')} hasList>
      <FlatList
        data={sources}
        initialNumToRender={8}
        windowSize={5}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === sources.length - 1}>
            <SourceRow source={item} onPress={() => onChoose(item)} />
          </GroupedRow>
        )}
      />
    </Sheet>
  );
}
