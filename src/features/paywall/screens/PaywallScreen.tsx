import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsPremium } from '../../../shared/hooks/useIsPremium';
import { useStackNavigation } from '../../../shared/routes';
import { SPACING } from '../../../shared/theme/tokens';
import { Button } from '../../../shared/ui/Button';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { PremiumBenefits } from '../components/PremiumBenefits';
import { PurchaseForm } from '../components/PurchaseForm';
import { SubscriptionManagement } from '../components/SubscriptionManagement';
import { useCheckout } from '../hooks/useCheckout';

const LEGAL_TOPICS = ['terms', 'privacy'] as const;

function PaywallContent({ isPremium }: { isPremium: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const checkout = useCheckout(isPremium);
  // After a purchase the plans stay in place while the screen closes.
  const showsPlans = !isPremium || checkout.hasStarted;
  return (
    <ScreenScrollView>
      <PremiumBenefits
        headline={t(showsPlans ? 'paywall.headline' : 'paywall.subscriber.headline')}
      />
      {showsPlans ? <PurchaseForm checkout={checkout} /> : <SubscriptionManagement />}
      <View style={styles.links}>
        {showsPlans && (
          <Button
            variant="link"
            label={t(checkout.isRestoring ? 'paywall.restoring' : 'paywall.restore')}
            isBusy={checkout.isRestoring}
            isDisabled={checkout.isPurchasing}
            onPress={checkout.startRestore}
          />
        )}
        {LEGAL_TOPICS.map((topic) => (
          <Button
            key={topic}
            variant="link"
            label={t(`paywall.${topic}`)}
            onPress={() => navigation.navigate('LegalText', { topic })}
          />
        ))}
      </View>
    </ScreenScrollView>
  );
}

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const premiumQuery = useIsPremium();
  return (
    <Screen>
      <Header title={t('paywall.title')} leading="close" />
      <QueryContent query={premiumQuery} keepsContentOnError>
        {(isPremium) => <PaywallContent isPremium={isPremium} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
