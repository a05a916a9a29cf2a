import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isFinished, type Propagation } from '../../../../domain/propagation';
import { useStackNavigation } from '../../../../shared/routes';
import { SPACING } from '../../../../shared/theme/tokens';
import { Button } from '../../../../shared/ui/Button';
import type { OpenOverlay } from '../../DetailOverlay';
import { ActionTile } from './ActionTile';
import { WaterChangeButton } from './WaterChangeButton';

interface MainActionsProps {
  propagation: Propagation;
  onOpenOverlay: OpenOverlay;
  onAddPhoto: () => void;
}

/** The primary button changes the water while there is a schedule, and otherwise advances. */
export function MainActions({
  propagation,
  onOpenOverlay,
  onAddPhoto,
}: MainActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const needsWaterChanges = propagation.nextWaterDue !== null;
  const advanceAction = {
    icon: 'arrow-right-circle-outline',
    label: t('detail.actions.advance'),
    onPress: () => onOpenOverlay({ kind: 'advance' }),
  } as const;

  return (
    <>
      {needsWaterChanges && <WaterChangeButton propagation={propagation} />}
      {!needsWaterChanges && !isFinished(propagation) && <Button {...advanceAction} />}
      <View style={styles.tiles}>
        {needsWaterChanges ? (
          <ActionTile {...advanceAction} />
        ) : (
          <ActionTile
            icon="note-plus-outline"
            label={t('detail.actions.addNote')}
            onPress={() => onOpenOverlay({ kind: 'note' })}
          />
        )}
        <ActionTile
          icon="camera-outline"
          label={t('detail.actions.addPhoto')}
          onPress={onAddPhoto}
        />
        <ActionTile
          icon="creation"
          label={t('detail.actions.rootReveal')}
          isDisabled={propagation.rootDate === null}
          onPress={() => navigation.navigate('RootReveal', { propagationId: propagation.id })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
