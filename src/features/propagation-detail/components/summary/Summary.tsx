import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RootingTimeInsight } from '../../../../shared/insights/RootingTimeInsight';
import { RADIUS, SPACING } from '../../../../shared/theme/tokens';
import { AppText } from '../../../../shared/ui/AppText';
import { Card } from '../../../../shared/ui/Card';
import type { OpenOverlay } from '../../DetailOverlay';
import type { PropagationDetail } from '../../hooks/usePropagationDetail';
import { Facts } from './Facts';
import { FailureCard } from './FailureCard';
import { Hero } from './Hero';
import { MainActions } from './MainActions';
import { OfferCards } from './OfferCards';
import { StageStepper } from './StageStepper';
import { TransferCard } from './TransferCard';

interface SummaryProps {
  detail: PropagationDetail;
  onOpenOverlay: OpenOverlay;
  onAddPhoto: () => void;
}

/** Everything above the timeline. */
export function Summary({ detail, onOpenOverlay, onAddPhoto }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const { propagation, photos } = detail;
  const { failedDate, transferredDate } = propagation;
  return (
    <View style={styles.summary}>
      <View>
        <Hero propagation={propagation} latestPhoto={photos[0]} />
        <Card style={styles.panel}>
          <StageStepper propagation={propagation} />
          <Facts detail={detail} />
        </Card>
      </View>
      {failedDate && (
        <FailureCard
          propagation={propagation}
          failedDate={failedDate}
          onEdit={() => onOpenOverlay({ kind: 'failure' })}
        />
      )}
      {transferredDate && (
        <TransferCard
          propagation={propagation}
          transferredDate={transferredDate}
          onEdit={() => onOpenOverlay({ kind: 'transfer' })}
        />
      )}
      <OfferCards detail={detail} />
      <MainActions
        propagation={propagation}
        onOpenOverlay={onOpenOverlay}
        onAddPhoto={onAddPhoto}
      />
      <RootingTimeInsight propagation={propagation} />
      {propagation.notes !== null && (
        <Card style={styles.notes}>
          <AppText variant="label" color="secondaryText">
            {t('detail.notes')}
          </AppText>
          <AppText selectable>{propagation.notes}</AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  panel: { gap: SPACING.md, marginTop: -RADIUS.card, padding: SPACING.md, paddingTop: SPACING.lg },
  notes: { gap: SPACING.xs, borderRadius: RADIUS.tile },
});
