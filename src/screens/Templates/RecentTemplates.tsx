import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../components/SectionTitle';
import { getPageSize } from '../../domain/geometry';
import { useSettings } from '../../hooks/useSettings';
import { useTranslation } from '../../hooks/useTranslation';
import type { TemplateListing } from '../../services/templates/templateListings';
import { SIZES, SPACING } from '../../theme';
import { TemplateTile } from './TemplateTile';

interface RecentTemplatesProps {
  listings: TemplateListing[];
  onOpen: (templateId: string) => void;
}

const THUMBNAIL_HEIGHT = 84;

function getThumbnailWidth({ design }: TemplateListing): number {
  const page = getPageSize(design.paper, design.orientation);
  return (THUMBNAIL_HEIGHT * page.width) / page.height;
}

/** The strip of recently used templates, followed by the heading of the grid. */
export function RecentTemplates({ listings, onOpen }: RecentTemplatesProps): ReactElement | null {
  const { t } = useTranslation();
  const { recentTemplateIds } = useSettings();
  const recentListings = recentTemplateIds.flatMap(
    (id) => listings.find((listing) => listing.id === id) ?? [],
  );
  if (recentListings.length === 0) return null;
  return (
    <View>
      <SectionTitle title={t('templates.recent')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {recentListings.map((listing) => (
          <TemplateTile
            key={listing.id}
            listing={listing}
            width={getThumbnailWidth(listing)}
            isCompact
            onOpen={onOpen}
          />
        ))}
      </ScrollView>
      <SectionTitle title={t('templates.all')} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SIZES.gutter },
  stripContent: { gap: SPACING.md, paddingHorizontal: SIZES.gutter, paddingVertical: SPACING.sm },
});
