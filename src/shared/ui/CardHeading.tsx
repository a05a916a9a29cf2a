import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface CardHeadingProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

export function CardHeading({ icon, title, subtitle }: CardHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <IconCircle icon={icon} size={44} color="accent" />
      <View style={styles.text}>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
