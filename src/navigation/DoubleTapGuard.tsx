import type { NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTapCooldown } from '../hooks/useTapCooldown';

/** Android's double-tap timeout. A screen transition lasts about as long. */
const COOLDOWN_MS = 300;

function DoubleTapGuard({ routeKey }: { routeKey: string }): ReactElement | null {
  const isCoolingDown = useTapCooldown(routeKey, COOLDOWN_MS);
  if (!isCoolingDown) return null;
  return <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}

/**
 * Blocks touches briefly after each change of screen. Back and the primary button have the same position on every
 * screen, so a double tap on "Preview" would otherwise also press "Generate".
 */
export function wrapInDoubleTapGuard({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      {children}
      <DoubleTapGuard routeKey={state.routes[state.index].key} />
    </>
  );
}
