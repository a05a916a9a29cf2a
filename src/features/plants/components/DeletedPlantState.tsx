import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/Button';
import { MessageState } from '../../../shared/ui/states/MessageState';

export function DeletedPlantState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageState
      icon="leaf-off"
      title={t('plants.deleted.title')}
      message={t('plants.deleted.message')}
    >
      <Button label={t('common.goBack')} onPress={() => navigation.goBack()} />
    </MessageState>
  );
}
