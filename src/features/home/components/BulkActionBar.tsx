import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TabParamList } from '../../../shared/routes';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { BottomBar } from '../../../shared/ui/BottomBar';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { Touchable } from '../../../shared/ui/Touchable';

const ACTION_HEIGHT = 54;

/** Without the bottom safe area. */
export const BULK_ACTION_BAR_HEIGHT = SPACING.sm + ACTION_HEIGHT + SPACING.md;

const BULK_ACTIONS = ['water', 'advance', 'location', 'fail', 'delete'] as const;

export type BulkAction = (typeof BULK_ACTIONS)[number];

const ACTION_ICONS: Record<BulkAction, IconName> = {
  water: 'water-check',
  advance: 'arrow-right-circle-outline',
  location: 'map-marker-outline',
  fail: 'leaf-off',
  delete: 'trash-can-outline',
};

interface BulkActionBarProps {
  isDisabled: boolean;
  onPress: (action: BulkAction) => void;
}

/** Replaces the tab bar for as long as it is mounted. */
export function BulkActionBar({ isDisabled, onPress }: BulkActionBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);

  return (
    <BottomBar role="toolbar" style={styles.bar}>
      {BULK_ACTIONS.map((action) => {
        const color = action === 'delete' ? 'dangerText' : 'text';
        return (
          <Touchable
            key={action}
            aria-label={t(`home.bulk.actions.${action}.label`)}
            disabled={isDisabled}
            onPress={() => onPress(action)}
            style={styles.action}
          >
            <Icon name={ACTION_ICONS[action]} size={24} color={color} />
            <AppText
              variant="badge"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t(`home.bulk.actions.${action}.shortLabel`)}
            </AppText>
          </Touchable>
        );
      })}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    gap: 0,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: ACTION_HEIGHT },
});
