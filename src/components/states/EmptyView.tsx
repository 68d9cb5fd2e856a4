import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type StatusTone } from '../../theme';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

export interface EmptyViewProps {
  icon: IconName;
  tone?: StatusTone;
  title: string;
  message?: string;
  /** The first is primary and the others secondary, unless they name a variant. */
  actions?: ButtonProps[];
}

/** A centred state that says what happened and what to do next. */
export function EmptyView({ icon, tone, title, message, actions = [] }: EmptyViewProps): ReactElement {
  return (
    <View style={styles.view}>
      <Card style={styles.iconCard}>
        <IconTile icon={icon} tone={tone} size={72} />
      </Card>
      <AppText role="heading" variant="subtitle" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" isCentered>
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  iconCard: { padding: SPACING.sm, borderRadius: 30, marginBottom: SPACING.xs },
  actions: { alignSelf: 'stretch', gap: SPACING.md, paddingTop: SPACING.sm },
});
