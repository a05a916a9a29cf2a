import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../theme/theme';
import {
  COMPACT_MAX_FONT_SCALE,
  CONTROL_HEIGHT,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '../theme/tokens';
import { AppText } from './AppText';
import { HorizontalGradient } from './HorizontalGradient';
import { IconButton } from './IconButton';

const LEADING_ICONS = { back: 'arrow-left', close: 'close' } as const;

interface HeaderProps {
  title: string;
  /** Replaces the title text, as a search box does. */
  titleContent?: ReactNode;
  leading?: keyof typeof LEADING_ICONS;
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  /** Icon buttons at the end of the title row. */
  actions?: ReactNode;
  /** Shown under the title row, such as segments or a search field. */
  children?: ReactNode;
}

export function Header({
  title,
  titleContent,
  leading,
  onLeadingPress,
  actions,
  children,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const paddingTop = Math.max(useSafeAreaInsets().top + SPACING.xs, SPACING.md);
  return (
    <HorizontalGradient colors={colors.bar} style={[styles.header, { paddingTop }]}>
      <View style={styles.titleRow}>
        {leading && (
          <IconButton
            icon={LEADING_ICONS[leading]}
            label={t(`common.${leading}`)}
            onPress={onLeadingPress ?? (() => navigation.goBack())}
          />
        )}
        {titleContent ? (
          <View style={styles.titleContent}>{titleContent}</View>
        ) : (
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        {actions}
      </View>
      {children}
    </HorizontalGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    zIndex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    boxShadow: `0 0 10px -2px ${colors.shadow}`,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
  },
  title: { flex: 1 },
  // A search box is taller than the row, and must not change the header's height.
  titleContent: { flex: 1, marginVertical: (MIN_TARGET_SIZE - CONTROL_HEIGHT) / 2 },
}));
