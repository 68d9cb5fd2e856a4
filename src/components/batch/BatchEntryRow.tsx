import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { BatchEntry } from '../../domain/batchEntries';
import { getInitials } from '../../domain/initials';
import { createThemedStyles, RADII, SIZES } from '../../theme';
import { AppText } from '../AppText';
import { CheckboxRow } from '../ChoiceRows';
import { ListRow } from '../ListRow';
import { GroupedRow } from '../RowGroup';
import { CertificateStatusBadge } from '../StatusBadge';

// The entry is spread into primitive properties, so that a repeated query renders only the rows that changed.
interface BatchEntryRowProps extends BatchEntry {
  isFirst: boolean;
  isLast: boolean;
  /** With this property the row is a checkbox. */
  isChecked?: boolean;
  onPress: (entry: BatchEntry) => void;
}

/** In a narrower window, or with larger text, the name needs the space. */
const MIN_WINDOW_WIDTH_FOR_INITIALS = 360;

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0').replaceAll('-', '\u2011');
}

export const BatchEntryRow = memo(function BatchEntryRow({
  isFirst,
  isLast,
  isChecked,
  onPress,
  ...entry
}: BatchEntryRowProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const rowProps = {
    title: entry.name,
    subtitle: [entry.group, preventLineBreaks(entry.serial)].filter(Boolean).join(' · '),
    accessory: <CertificateStatusBadge status={entry.status} />,
  };
  const initials = width / fontScale >= MIN_WINDOW_WIDTH_FOR_INITIALS && (
    <View aria-hidden style={styles.initials}>
      <AppText variant="labelStrong" tone="accent" allowFontScaling={false}>
        {getInitials(entry.name)}
      </AppText>
    </View>
  );
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      {isChecked === undefined ? (
        <ListRow {...rowProps} leading={initials} onPress={() => onPress(entry)} />
      ) : (
        <CheckboxRow {...rowProps} isChecked={isChecked} onChange={() => onPress(entry)} />
      )}
    </GroupedRow>
  );
});

const useStyles = createThemedStyles((colors) => ({
  initials: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.accentTint,
  },
}));
