import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { purchasePlan, restoreSubscription } from '../../../commands/premium/subscription';
import { getUserMessage } from '../../../commands/UserFacingError';
import type { PlanId } from '../../../services/Billing';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import { useCommand } from '../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { useVoiceOverAnnouncement } from '../../../shared/hooks/useVoiceOverAnnouncement';
import { useStackNavigation } from '../../../shared/routes';

export interface Checkout {
  startPurchase: (planId: PlanId) => void;
  startRestore: () => void;
  /** True from the first purchase or restore request on this screen. */
  hasStarted: boolean;
  isPurchasing: boolean;
  isRestoring: boolean;
  /** Why the last request did not grant premium. */
  notice: { message: string; isError: boolean } | null;
}

/** Closes the screen once a request has made `isPremium` true, which a pending purchase does later. */
export function useCheckout(isPremium: boolean): Checkout {
  const { t } = useTranslation();
  const { device } = useAppContext();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const showSnackbar = useSnackbar();
  const purchase = useCommand(purchasePlan, { playsHaptic: false });
  const restore = useCommand(restoreSubscription, { playsHaptic: false });
  const [lastRequest, setLastRequest] = useState<'purchase' | 'restore' | null>(null);
  const [notice, setNotice] = useState<Checkout['notice']>(null);
  // `Notice` announces only errors.
  useVoiceOverAnnouncement(notice?.isError ? undefined : notice?.message);

  useEffect(() => {
    if (isPremium && isFocused && lastRequest !== null) {
      device.playConfirmationHaptic();
      showSnackbar(t(`paywall.success.${lastRequest}`));
      navigation.goBack();
    }
  }, [isPremium, isFocused, lastRequest, device, navigation, showSnackbar, t]);

  function showError(error: unknown): void {
    setNotice({ message: getUserMessage(error, t('paywall.failed')), isError: true });
  }

  function startPurchase(planId: PlanId): void {
    setLastRequest('purchase');
    setNotice(null);
    purchase.run(planId, {
      onSuccess: (status) => {
        if (status === 'pending') {
          setNotice({ message: t('paywall.pending'), isError: false });
        }
      },
      onError: showError,
    });
  }

  function startRestore(): void {
    setLastRequest('restore');
    setNotice(null);
    restore.run(undefined, {
      onSuccess: (status) => {
        if (status === 'nothingToRestore') {
          setNotice({ message: t('paywall.nothingToRestore'), isError: false });
        }
      },
      onError: showError,
    });
  }

  return {
    startPurchase,
    startRestore,
    hasStarted: lastRequest !== null,
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    notice,
  };
}
