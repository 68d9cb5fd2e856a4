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

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useColors();
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View style={styles.bar} onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}>
      <BlurView intensity={40} tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
      <View role="tablist" style={[styles.tabs, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}>
        {state.routes.map((route, index) => {
          const tab = TABS[route.name as keyof TabParams];
          const isSelected = index === state.index;
          const tone = isSelected ? 'accent' : 'secondary';
          return (
            <PressableSurface
              key={route.key}
              role="tab"
              aria-label={t(tab.labelKey)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={styles.tab}
            >
              <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={24} tone={tone} />
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                tone={tone}
                isCentered
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {t(tab.labelKey)}
              </AppText>
            </PressableSurface>
          );
        })}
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
