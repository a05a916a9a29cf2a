import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FREE_PROPAGATION_LIMIT } from '../../../domain/entitlement';
import { useStackNavigation } from '../../../shared/routes';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../../shared/theme/tokens';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { CardHeading } from '../../../shared/ui/CardHeading';

interface SubscriptionCardProps {
  isPremium: boolean;
  propagationCount: number;
}

export function SubscriptionCard({
  isPremium,
  propagationCount,
}: SubscriptionCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const fitsInOneRow = useWindowDimensions().fontScale <= COMPACT_MAX_FONT_SCALE;
  const freeUsageKey = propagationCount > FREE_PROPAGATION_LIMIT ? 'overLimit' : 'used';
  return (
    <Card style={[styles.card, fitsInOneRow && styles.row]}>
      <View style={fitsInOneRow && styles.heading}>
        <CardHeading
          icon={isPremium ? 'crown' : 'crown-outline'}
          title={t(isPremium ? 'common.premium' : 'settings.subscription.free')}
          subtitle={t(`settings.subscription.${isPremium ? 'unlimited' : freeUsageKey}`, {
            count: propagationCount,
            limit: FREE_PROPAGATION_LIMIT,
          })}
        />
      </View>
      <Button
        variant={isPremium ? 'secondary' : 'primary'}
        label={t(isPremium ? 'settings.subscription.manage' : 'settings.subscription.upgrade')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
});
