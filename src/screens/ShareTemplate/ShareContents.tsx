import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ArtworkPreview } from '../../components/assets/ArtworkPreview';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StatusBadge } from '../../components/StatusBadge';
import type { CertificateDesign } from '../../domain/design';
import { useTranslation } from '../../hooks/useTranslation';
import { createThemedStyles, RADII, SIZES } from '../../theme';

interface ShareContentsProps {
  design: CertificateDesign;
  isFormReviewed: boolean;
  onReviewForm: () => void;
}

const TILE_PADDING = 3;
const ARTWORK_SIZE = SIZES.iconTile - 2 * TILE_PADDING;

function OwnAssetTile({ slots }: Pick<CertificateDesign, 'slots'>): ReactElement {
  const styles = useStyles();
  const asset = slots.seal.asset ?? slots.signature.asset ?? slots.logo.asset;
  if (!asset) return <IconTile icon="ribbon-outline" />;
  return (
    <View style={styles.tile}>
      <ArtworkPreview artwork={asset.artwork} width={ARTWORK_SIZE} height={ARTWORK_SIZE} />
    </View>
  );
}

/** Lists what the file includes and what it leaves out. */
export function ShareContents({ design, isFormReviewed, onReviewForm }: ShareContentsProps): ReactElement {
  const { t } = useTranslation();
  const includedBadge = <StatusBadge tone="success" label={t('sharing.included')} />;
  const leftOutBadge = <StatusBadge tone="neutral" label={t('sharing.leftOut')} />;
  return (
    <RowGroup>
      <ListRow
        icon="color-palette-outline"
        title={t('sharing.design')}
        subtitle={t('sharing.designHint')}
        accessory={includedBadge}
      />
      {design.background.kind === 'image' && (
        <ListRow
          icon="scan-outline"
          title={t('sharing.form')}
          subtitle={t(isFormReviewed ? 'sharing.formReviewed' : 'sharing.formNotReviewed')}
          accessory={isFormReviewed ? includedBadge : leftOutBadge}
          onPress={onReviewForm}
        />
      )}
      <ListRow
        leading={<OwnAssetTile slots={design.slots} />}
        title={t('sharing.assets')}
        subtitle={t('sharing.assetsHint')}
        accessory={leftOutBadge}
      />
      <ListRow
        icon="person-outline"
        title={t('sharing.names')}
        subtitle={t('sharing.namesHint')}
        accessory={leftOutBadge}
      />
    </RowGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { padding: TILE_PADDING, borderRadius: RADII.tile, backgroundColor: colors.paper },
}));
