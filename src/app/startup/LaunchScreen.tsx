import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlantIllustration } from '../../shared/illustrations/PlantIllustration';
import { DARK_COLORS } from '../../shared/theme/colors';

/** Drawn like the native launch screens, so that the change from one to the other is invisible. */
export function LaunchScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <View accessible role="img" aria-label={t('common.appName')} style={styles.illustration}>
        <PlantIllustration method="water" stage="rooting" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: DARK_COLORS.page[1],
  },
  illustration: { width: 180, height: 180 },
});
