import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openSubscriptionManagement } from '../../../commands/premium/subscription';
import { useCommand } from '../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';

/** Shows no renewal date, because `expiresAt` is an estimate on Android. */
export function SubscriptionManagement(): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const management = useCommand(openSubscriptionManagement, { playsHaptic: false });

  function openManagement(): void {
    management.run(undefined, { onError: () => showSnackbar(t('paywall.storeUnavailable')) });
  }

  return (
    <>
      <Button label={t('paywall.subscriber.manage')} icon="open-in-new" onPress={openManagement} />
      <AppText variant="caption" color="secondaryText" isCentered>
        {t('paywall.subscriber.manageHint')}
      </AppText>
    </>
  );
}
