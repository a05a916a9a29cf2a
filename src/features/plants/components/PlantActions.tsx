import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deletePlant } from '../../../commands/plants/deletePlant';
import type { PlantSummary } from '../../../domain/plant';
import { useCommand } from '../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { useStackNavigation } from '../../../shared/routes';
import { IconButton } from '../../../shared/ui/IconButton';
import { ConfirmDialog } from '../../../shared/ui/overlays/ConfirmDialog';
import { MenuSheet } from '../../../shared/ui/overlays/MenuSheet';

/** The header buttons of the plant page, with the menu and the dialog that they open. */
export function PlantActions({ plant }: { plant: PlantSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showSnackbar = useSnackbar();
  const deletion = useCommand(deletePlant);
  const [overlay, setOverlay] = useState<'menu' | 'deletion' | null>(null);

  function openEditForm(): void {
    navigation.navigate('EditPlant', { plantId: plant.id });
  }

  function confirmDeletion(): void {
    // The page closes first, or it would flash the deleted-plant state. A second tap finds it closed.
    if (navigation.isFocused()) {
      navigation.goBack();
      deletion.run(plant.id, { onSuccess: () => showSnackbar(t('plants.deletion.done')) });
    }
  }

  return (
    <>
      <IconButton icon="pencil-outline" label={t('common.edit')} onPress={openEditForm} />
      <IconButton
        icon="dots-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet
          title={plant.name}
          items={[
            { icon: 'pencil-outline', label: t('plants.form.editTitle'), onPress: openEditForm },
            {
              icon: 'trash-can-outline',
              label: t('plants.deletion.action'),
              isDestructive: true,
              onPress: () => setOverlay('deletion'),
            },
          ]}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'deletion' && (
        <ConfirmDialog
          title={t('plants.deletion.title', { name: plant.name })}
          message={t('plants.deletion.message', { count: plant.cuttingCount })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setOverlay(null)}
        />
      )}
    </>
  );
}
