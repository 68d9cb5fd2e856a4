import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { PressableSurface } from '../components/PressableSurface';
import { useTranslation } from '../hooks/useTranslation';
import { createThemedStyles, RADII, SIZES, SPACING, useColors } from '../theme';
import type { TabParams } from './routes';

const TABS = {
  Home: { labelKey: 'tabs.home', icon: 'home-outline', selectedIcon: 'home' },
  Templates: { labelKey: 'tabs.templates', icon: 'grid-outline', selectedIcon: 'grid' },
  Log: { labelKey: 'tabs.log', icon: 'list-outline', selectedIcon: 'list' },
  Settings: { labelKey: 'tabs.settings', icon: 'settings-outline', selectedIcon: 'settings' },
} as const satisfies Record<keyof TabParams, { labelKey: string; icon: IconName; selectedIcon: IconName }>;

const MAX_LABEL_SCALE = 1.15;

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { labelKey, icon, selectedIcon } = TABS[name];
  const tone = isSelected ? 'accent' : 'secondary';
  return (
    <PressableSurface
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isSelected ? selectedIcon : icon} size={24} tone={tone} />
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        tone={tone}
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {t(labelKey)}
      </AppText>
    </PressableSurface>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useColors();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View style={styles.bar} onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}>
      <BlurView intensity={40} tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
      <View role="tablist" style={[styles.tabs, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParams}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    overflow: 'hidden',
  },
  tabs: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: SPACING.xs,
    backgroundColor: colors.tabBar,
  },
  tab: {
    flexGrow: 1,
    minWidth: 68,
    maxWidth: 160,
    minHeight: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
