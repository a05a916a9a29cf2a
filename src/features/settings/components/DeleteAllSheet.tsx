import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isDeletionConfirmed } from '../../../commands/settings/deleteAllData';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { TextField } from '../../../shared/ui/form/TextField';
import { Notice } from '../../../shared/ui/Notice';
import { Sheet } from '../../../shared/ui/overlays/Sheet';

interface DeleteAllSheetProps {
  onConfirm: (confirmation: string) => void;
  onClose: () => void;
}

export function DeleteAllSheet({ onConfirm, onClose }: DeleteAllSheetProps): ReactNode {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState('');
  return (
    <Sheet title={t('settings.deleteAll.title')} onClose={onClose}>
      <AppText color="secondaryText">{t('settings.deleteAll.warning')}</AppText>
      <Notice icon="crown-outline" message={t('settings.deleteAll.subscriptionNote')} />
      <TextField
        label={t('settings.deleteAll.confirmationLabel')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setConfirmation}
      />
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('settings.deleteAll.confirm')}
        isDisabled={!isDeletionConfirmed(confirmation)}
        onPress={() => onConfirm(confirmation)}
      />
    </Sheet>
  );
}
