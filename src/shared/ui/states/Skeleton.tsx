import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

/** Most reads finish sooner than this, and then no skeleton flashes. */
const VISIBILITY_DELAY_MILLISECONDS = 150;

export function Skeleton({ blockHeights }: { blockHeights: readonly number[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), VISIBILITY_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {isVisible &&
        blockHeights.map((height, index) => (
          <View key={index} style={[styles.block, { height }]} />
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { flex: 1, gap: SPACING.sm, padding: SPACING.lg, overflow: 'hidden' },
  block: { borderRadius: RADIUS.card, backgroundColor: colors.fill },
}));
