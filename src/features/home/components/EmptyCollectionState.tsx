import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenAddPropagation } from '../../../shared/hooks/useOpenAddPropagation';
import { useStackNavigation } from '../../../shared/routes';
import { Button } from '../../../shared/ui/Button';
import { EmptySegmentState } from './EmptyListState';

export function EmptyCollectionState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openAddPropagation = useOpenAddPropagation();
  return (
    <EmptySegmentState segment="all">
      <Button icon="plus" label={t('home.add')} onPress={openAddPropagation} />
      <Button
        variant="link"
        label={t('home.empty.restore')}
        onPress={() => navigation.navigate('Backup')}
      />
    </EmptySegmentState>
  );
}
