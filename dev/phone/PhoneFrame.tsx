import { useEffect, useState, type ReactNode } from 'react';
import { DevSettings, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { SwitchPanel } from './SwitchPanel';

const PANEL_TOUCH_COUNT = 3;

/** Opens the switch panel from the developer menu or on a three-finger tap. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactNode {
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => DevSettings.addMenuItem('Conferra switches', () => setIsPanelOpen(true)), []);

  // Expo Go has its own menu, which may omit the item above.
  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    if (nativeEvent.touches.length === PANEL_TOUCH_COUNT) setIsPanelOpen(true);
  }

  return (
    <View style={StyleSheet.absoluteFill} onTouchStart={handleTouchStart}>
      {children}
      {isPanelOpen && <SwitchPanel onClose={() => setIsPanelOpen(false)} />}
    </View>
  );
}
