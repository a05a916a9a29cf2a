import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme';
import { RadialBackground } from './RadialBackground';

/** The root of every screen. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <View style={styles.screen}>
      {colorScheme === 'dark' && (
        <RadialBackground colors={colors.page} centerY="40%" radius="75%" />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page[1] },
}));
