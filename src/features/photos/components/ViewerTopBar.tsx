import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_COLORS } from '../../../shared/theme/colors';
import { ThemeContext, THEMES } from '../../../shared/theme/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { IconButton } from '../../../shared/ui/IconButton';

interface ViewerTopBarProps {
  title?: string;
  subtitle?: string;
  onClose: () => void;
  /** Icon buttons. */
  children?: ReactNode;
}

export function ViewerTopBar({ title, subtitle, onClose, children }: ViewerTopBarProps): ReactNode {
  const { t } = useTranslation();
  const paddingTop = Math.max(useSafeAreaInsets().top + SPACING.xs, SPACING.md);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };
  return (
    <ThemeContext value={THEMES.dark}>
      <View style={[styles.bar, { paddingTop }]}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        {title !== undefined && (
          <View style={styles.text}>
            <AppText {...textProps} role="heading" variant="cardTitle">
              {title}
            </AppText>
            <AppText {...textProps} aria-live="polite" variant="detail" color="secondaryText">
              {subtitle}
            </AppText>
          </View>
        )}
        {children}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.pictureBackground,
  },
  text: { flex: 1, marginLeft: SPACING.xs },
});
