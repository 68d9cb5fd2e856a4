import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BatchThumbnail } from '../../components/batch/BatchThumbnail';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useTranslation } from '../../hooks/useTranslation';
import type { BatchListing } from '../../services/batch/batchQueries';

interface SourceRowProps extends Pick<ListRowProps, 'accessory' | 'onPress'> {
  source: BatchListing;
}

const THUMBNAIL_SIZE = { maxWidth: 76, maxHeight: 60 };

export function SourceRow({ source, ...rowProps }: SourceRowProps): ReactElement {
  const { formatDate } = useTranslation();
  const thumbnail = (
    <View style={styles.thumbnail}>
      <BatchThumbnail batchId={source.id} {...THUMBNAIL_SIZE} />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      title={source.title}
      subtitle={formatDate(source.createdAt, 'medium')}
      leading={thumbnail}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { width: THUMBNAIL_SIZE.maxWidth } });
