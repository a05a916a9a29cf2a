import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { promotePropagation } from '../../../../commands/plants/promotePropagation';
import { calculateDaysToRoot } from '../../../../domain/propagation';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../../shared/hooks/useSnackbar';
import { STAGE_ICONS } from '../../../../shared/propagations/icons';
import { useStackNavigation } from '../../../../shared/routes';
import { Button } from '../../../../shared/ui/Button';
import type { PropagationDetail } from '../../hooks/usePropagationDetail';
import { StatusCard } from './StatusCard';

/** Offers Root Reveal on the day that Rooting is recorded, and promotion until it is done. */
export function OfferCards({ detail }: { detail: PropagationDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showSnackbar = useSnackbar();
  const promotion = useCommand(promotePropagation);
  const { propagation, promotedPlant, undoableEvent } = detail;
  const daysToRoot = calculateDaysToRoot(propagation);

  function createPlant(): void {
    promotion.run(propagation.id, { onSuccess: () => showSnackbar(t('detail.plantOffer.done')) });
  }

  return (
    <>
      {undoableEvent?.toStage === 'rooting' && daysToRoot !== null && (
        <StatusCard
          icon="creation"
          title={t('detail.revealOffer.title', { count: daysToRoot })}
          message={t('detail.revealOffer.message')}
        >
          <Button
            variant="secondary"
            label={t('detail.revealOffer.action')}
            onPress={() => navigation.navigate('RootReveal', { propagationId: propagation.id })}
          />
        </StatusCard>
      )}
      {propagation.stage === 'established' && !promotedPlant && (
        <StatusCard
          icon={STAGE_ICONS.established}
          title={t('detail.plantOffer.title')}
          message={t('detail.plantOffer.message')}
        >
          <Button
            icon="plus"
            label={t('detail.plantOffer.action')}
            isBusy={promotion.isPending}
            onPress={createPlant}
          />
        </StatusCard>
      )}
    </>
  );
}
