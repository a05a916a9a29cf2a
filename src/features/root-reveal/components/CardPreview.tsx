import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DARK_COLORS, FIXED_COLORS } from '../../../shared/theme/colors';
import { RADIUS, SPACING } from '../../../shared/theme/tokens';
import { CARD_SIZE } from './RevealCard';

/** Scales the card to the free space and rounds its corners. The shared image has neither change. */
export function CardPreview({ children }: { children: ReactNode }): ReactNode {
  const [area, setArea] = useState(CARD_SIZE);
  const scale = Math.min(area.width / CARD_SIZE.width, area.height / CARD_SIZE.height);
  return (
    <View onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)} style={styles.area}>
      <View style={[styles.frame, { transform: [{ scale }] }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.md,
  },
  frame: {
    ...CARD_SIZE,
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    boxShadow: `0 0 0 1px ${DARK_COLORS.fill}, 0 8px 24px ${FIXED_COLORS.shadow}`,
  },
});
