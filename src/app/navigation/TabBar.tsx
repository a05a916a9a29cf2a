import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { TabParamList } from '../../shared/routes';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/AppText';
import { BottomBar } from '../../shared/ui/BottomBar';
import { Icon, type IconName } from '../../shared/ui/Icon';
import { SlidingIndicator } from '../../shared/ui/SlidingIndicator';
import { Touchable } from '../../shared/ui/Touchable';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'sprout', unselected: 'sprout-outline' },
  Plants: { selected: 'flower-tulip', unselected: 'flower-tulip-outline' },
  Stats: { selected: 'chart-donut', unselected: 'chart-donut' },
  Settings: { selected: 'cog', unselected: 'cog-outline' },
};

/** Floats over the screens, which read its height with `useTabBarHeight`. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const tabBarStyle = descriptors[state.routes[state.index]?.key ?? '']?.options.tabBarStyle;
  const reportLayout = use(TabBarLayoutCallbackContext);

  function selectTab(route: { key: string; name: string }): void {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <BottomBar
      onLayout={(event) => reportLayout?.(event.nativeEvent.layout)}
      style={[styles.bar, tabBarStyle as ViewStyle]}
    >
      <View role="tablist" style={styles.tabs}>
        <SlidingIndicator
          selectedIndex={state.index}
          itemCount={state.routes.length}
          color="fill"
        />
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(`app.tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} size={24} />
              <AppText variant="badge" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                {t(`app.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: SPACING.sm,
    paddingHorizontal: 10,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 54 },
});
