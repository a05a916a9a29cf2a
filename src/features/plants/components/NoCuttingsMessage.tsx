import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';

export function NoCuttingsMessage({ segment }: { segment: 'tree' | 'cuttings' }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.message}>
      <AppText role="heading" variant="heading" isCentered>
        {t('plants.page.noCuttings.title')}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {t(`plants.page.noCuttings.${segment}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.xs, padding: SPACING.xl },
});
