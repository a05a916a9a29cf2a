import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/routes';
import { Button } from '../../../shared/ui/Button';
import { MessageState } from '../../../shared/ui/states/MessageState';

export function NotEnoughDataState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <MessageState
      illustration={{ method: 'leca', stage: 'rooting' }}
      title={t('stats.empty.title')}
      message={t('stats.empty.message')}
    >
      <Button
        label={t('stats.empty.action')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </MessageState>
  );
}
