import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plant } from '../../../../domain/plant';
import { calculateDaysToRoot } from '../../../../domain/propagation';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { METHOD_ICONS, STAGE_ICONS } from '../../../../shared/propagations/icons';
import { useStackNavigation } from '../../../../shared/routes';
import { Fact, FactGrid } from '../../../../shared/ui/FactGrid';
import type { PropagationDetail } from '../../hooks/usePropagationDetail';

/** A fact that does not apply is left out. */
export function Facts({ detail }: { detail: PropagationDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatRelativeDate } = useFormatter();
  const { propagation, parentPlant, promotedPlant } = detail;
  const { method, nextWaterDue } = propagation;
  const daysToRoot = calculateDaysToRoot(propagation);

  function openPlant(plant: Plant): void {
    navigation.navigate('PlantDetail', { plantId: plant.id });
  }

  return (
    <FactGrid>
      <Fact
        icon={METHOD_ICONS[method]}
        label={t('detail.facts.method')}
        value={t(`propagation.methods.${method}`)}
      />
      {nextWaterDue && (
        <Fact
          icon="calendar-clock"
          label={t('detail.facts.nextWaterChange')}
          value={formatRelativeDate(nextWaterDue)}
        />
      )}
      {daysToRoot !== null && (
        <Fact
          icon="timer-sand"
          label={t('detail.facts.daysToRoot')}
          value={t('common.dayCount', { count: daysToRoot })}
        />
      )}
      {parentPlant && (
        <Fact
          icon="family-tree"
          label={t('detail.facts.parentPlant')}
          value={parentPlant.name}
          onPress={() => openPlant(parentPlant)}
        />
      )}
      {promotedPlant && (
        <Fact
          icon={STAGE_ICONS.established}
          label={t('detail.facts.promotedPlant')}
          value={promotedPlant.name}
          onPress={() => openPlant(promotedPlant)}
        />
      )}
    </FactGrid>
  );
}
