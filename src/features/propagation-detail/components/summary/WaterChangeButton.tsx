import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { deleteWaterLogs, recordWaterChange } from '../../../../commands/propagations/waterChanges';
import type { Propagation } from '../../../../domain/propagation';
import type { WaterLog } from '../../../../domain/propagationEvents';
import { useCommand } from '../../../../shared/hooks/useCommand';
import { useCurrentDate } from '../../../../shared/hooks/useCurrentDate';
import { useUndoSnackbar } from '../../../../shared/hooks/useUndoSnackbar';
import { createThemedStyles } from '../../../../shared/theme/theme';
import { RADIUS, SPACING } from '../../../../shared/theme/tokens';
import { AppText } from '../../../../shared/ui/AppText';
import { Button } from '../../../../shared/ui/Button';
import { Icon } from '../../../../shared/ui/Icon';

export function WaterChangeButton({ propagation }: { propagation: Propagation }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const waterChange = useCommand(recordWaterChange);
  const showUndoSnackbar = useUndoSnackbar(deleteWaterLogs);
  const isChangedToday = propagation.lastWaterChange === useCurrentDate();

  function offerUndo(waterLog: WaterLog | null): void {
    if (waterLog) {
      showUndoSnackbar(t('detail.water.done'), [waterLog]);
    }
  }

  if (isChangedToday) {
    return (
      <View style={styles.confirmation}>
        <Icon name="check-circle" size={20} color="accent" />
        <AppText variant="strong" color="accent" isCentered style={styles.label}>
          {t('detail.water.changedToday')}
        </AppText>
      </View>
    );
  }
  return (
    <Button
      icon="water-check"
      label={t('detail.water.changeNow')}
      onPress={() => waterChange.run({ propagationId: propagation.id }, { onSuccess: offerUndo })}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // As high as the button that it replaces, so that nothing below it moves.
  confirmation: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    borderWidth: 2,
    borderColor: colors.fill,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
}));
