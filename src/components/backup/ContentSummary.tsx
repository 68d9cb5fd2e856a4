import type { ReactElement } from 'react';
import { CONTENT_KINDS, type ContentCounts } from '../../domain/backup/contentCounts';
import { useTranslation } from '../../hooks/useTranslation';
import { DetailRow } from '../DetailRow';
import { ListRow, type ListRowProps } from '../ListRow';
import { RowGroup } from '../RowGroup';

interface ContentSummaryProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  counts: ContentCounts;
}

/** A card that names a backup and lists what it holds. */
export function ContentSummary({ counts, ...headingProps }: ContentSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow {...headingProps} />
      {CONTENT_KINDS.filter((kind) => counts[kind] > 0).map((kind) => (
        <DetailRow key={kind} label={t(`backup.contents.${kind}`)}>
          {String(counts[kind])}
        </DetailRow>
      ))}
    </RowGroup>
  );
}
