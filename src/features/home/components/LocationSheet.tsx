import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getUserMessage } from '../../../commands/UserFacingError';
import type { ShowError } from '../../../shared/propagations/EventDateSheet';
import { LocationField } from '../../../shared/propagations/LocationField';
import { Button } from '../../../shared/ui/Button';
import { Sheet } from '../../../shared/ui/overlays/Sheet';

interface LocationSheetProps {
  title: string;
  isBusy: boolean;
  /** An empty `location` removes the stored one. */
  onConfirm: (location: string, showError: ShowError) => void;
  onClose: () => void;
}

interface LocationFormProps extends Pick<LocationSheetProps, 'isBusy' | 'onConfirm'> {
  onChangeText: (location: string) => void;
}

function LocationForm({ isBusy, onConfirm, onChangeText }: LocationFormProps): ReactNode {
  const { t } = useTranslation();
  const [location, setLocation] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeLocation(text: string): void {
    setLocation(text);
    setErrorMessage(undefined);
    onChangeText(text);
  }

  function showError(error: unknown): void {
    setErrorMessage(getUserMessage(error));
  }

  return (
    <>
      <LocationField value={location} onChange={changeLocation} error={errorMessage} />
      <View>
        <Button
          label={t('home.bulk.location.confirm')}
          isBusy={isBusy}
          isDisabled={location.trim() === ''}
          onPress={() => onConfirm(location, showError)}
        />
        <Button
          variant="link"
          label={t('home.bulk.location.remove')}
          onPress={() => onConfirm('', showError)}
        />
      </View>
    </>
  );
}

export function LocationSheet({ title, onClose, ...formProps }: LocationSheetProps): ReactNode {
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  return (
    <Sheet title={title} hasUnsavedInput={hasUnsavedInput} onClose={onClose}>
      <LocationForm {...formProps} onChangeText={(text) => setHasUnsavedInput(text !== '')} />
    </Sheet>
  );
}
