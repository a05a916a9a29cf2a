import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS } from '../../../shared/theme/colors';
import { RADIUS, SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';

export function CardWordmark(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <Icon name="sprout" size={18} color="accentOnPicture" />
      <AppText variant="cardTitle" color="onPicture" allowFontScaling={false}>
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {
    position: 'absolute',
    top: SPACING.lg,
    left: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
