import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { deleteWaterLogs, recordWaterChange } from '../../../commands/propagations/waterChanges';
import type { PropagationWithPhoto } from '../../../database/propagationRepository';
import type { WaterLog } from '../../../domain/propagationEvents';
import { useCommand } from '../../../shared/hooks/useCommand';
import { useUndoSnackbar } from '../../../shared/hooks/useUndoSnackbar';
import { PropagationCard } from '../../../shared/propagations/PropagationCard';
import { useStackNavigation } from '../../../shared/routes';
import { SPACING } from '../../../shared/theme/tokens';
import { IconButton } from '../../../shared/ui/IconButton';
import type { GuardTap } from '../hooks/useDoubleTapGuard';

const WATER_BUTTON_SIZE = 48;

interface WaterButtonProps {
  propagation: PropagationWithPhoto;
  /** Shared by all rows: after a water change, the next due card moves under the user's finger. */
  guardWaterTap: GuardTap;
}

interface PropagationRowProps extends WaterButtonProps {
  isDue: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (propagationId: string) => void;
}

function WaterButton({ propagation, guardWaterTap }: WaterButtonProps): ReactNode {
  const { t } = useTranslation();
  const waterChange = useCommand(recordWaterChange);
  const showUndoSnackbar = useUndoSnackbar(deleteWaterLogs);
  const { id: propagationId, nickname, jarNumber } = propagation;

  function reportChange(log: WaterLog | null): void {
    if (log) {
      showUndoSnackbar(t('home.water.changedOne', { nickname }), [log]);
    }
  }

  function changeWater(): void {
    waterChange.run({ propagationId }, { onSuccess: reportChange });
  }

  return (
    <IconButton
      icon="water-check"
      variant="primary"
      size={WATER_BUTTON_SIZE}
      label={t('home.water.changeOne', { nickname, jarNumber })}
      onPress={() => guardWaterTap(changeWater)}
    />
  );
}

/** A write that moves one card gives each card after it a new `propagation` with equal values. */
function arePropsEqual(previous: PropagationRowProps, next: PropagationRowProps): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

export const PropagationRow = memo(function PropagationRow({
  propagation,
  isDue,
  isSelected,
  onToggle,
  guardWaterTap,
}: PropagationRowProps): ReactNode {
  const navigation = useStackNavigation();
  const isSelecting = isSelected !== undefined;

  function toggleSelection(): void {
    onToggle(propagation.id);
  }

  function openDetail(): void {
    navigation.navigate('PropagationDetail', { propagationId: propagation.id });
  }

  return (
    <View style={styles.row}>
      <PropagationCard
        propagation={propagation}
        isSelected={isSelected}
        onPress={isSelecting ? toggleSelection : openDetail}
        onSelect={toggleSelection}
        action={
          isDue &&
          !isSelecting && <WaterButton propagation={propagation} guardWaterTap={guardWaterTap} />
        }
      />
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.sm },
});
