import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FREE_PROPAGATION_LIMIT } from '../../../domain/entitlement';
import type { PlanId } from '../../../services/Billing';
import { SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { Notice } from '../../../shared/ui/Notice';
import type { Checkout } from '../hooks/useCheckout';
import { usePlans } from '../hooks/usePlans';
import { PlanOption, PlanOptionsSkeleton } from './PlanOption';

export function PurchaseForm({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { data: plans = [], isFetching, refetch } = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId | null>(null);
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans[0];
  const { notice, isPurchasing, isRestoring } = checkout;

  if (!selectedPlan && isFetching) {
    return (
      <>
        <PlanOptionsSkeleton />
        <Button
          variant="secondary"
          label={t('paywall.loadingPlans')}
          isBusy
          onPress={() => void refetch()}
        />
      </>
    );
  }
  if (!selectedPlan) {
    return (
      <>
        <Notice message={t('paywall.storeUnavailable')} isError />
        {notice && !notice.isError && <Notice {...notice} />}
        <Button label={t('common.tryAgain')} icon="refresh" onPress={() => void refetch()} />
      </>
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label={t('paywall.planChoice')} style={styles.options}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            isDisabled={isPurchasing && plan !== selectedPlan}
            onSelect={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </View>
      {notice && <Notice {...notice} />}
      <Button
        label={t(isPurchasing ? 'paywall.purchasing' : 'paywall.subscribe')}
        isBusy={isPurchasing}
        isDisabled={isRestoring}
        onPress={() => checkout.startPurchase(selectedPlan.id)}
      />
      <AppText variant="caption" color="secondaryText" isCentered>
        {t('paywall.renewal', { limit: FREE_PROPAGATION_LIMIT })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
