import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { MessageState } from '../ui/states/MessageState';

export function DeletedPropagationState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageState
      icon="leaf-off"
      title={t('propagation.deleted.title')}
      message={t('propagation.deleted.message')}
    >
      <Button label={t('common.goBack')} onPress={() => navigation.goBack()} />
    </MessageState>
  );
}
