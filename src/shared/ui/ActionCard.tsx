import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { CardHeading } from './CardHeading';
import type { IconName } from './Icon';

interface ActionCardProps {
  icon: IconName;
  title: string;
  /** A short line under the title. */
  status: string;
  description: string;
  /** Notices and buttons. */
  children: ReactNode;
}

/** Explains one operation and holds its controls. */
export function ActionCard({
  icon,
  title,
  status,
  description,
  children,
}: ActionCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <CardHeading icon={icon} title={title} subtitle={status} />
      <AppText color="secondaryText">{description}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
