import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppContext } from '../../../commands/AppContext';
import { getCurrentDate } from '../../../commands/currentTime';
import { listMatchingPropagationIds } from '../../../database/propagationListQueries';
import type { ListCriteria } from '../../../domain/listCriteria';
import { useCommand } from '../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { Button } from '../../../shared/ui/Button';

interface SelectAllButtonProps {
  criteria: ListCriteria;
  isAllSelected: boolean;
  onSelect: (propagationIds: readonly string[]) => void;
}

function readMatchingIds(
  { database, clock }: AppContext,
  criteria: ListCriteria,
): Promise<string[]> {
  return listMatchingPropagationIds(database, criteria, getCurrentDate(clock));
}

/** Selects every match, including those on pages that are not loaded. */
export function SelectAllButton({
  criteria,
  isAllSelected,
  onSelect,
}: SelectAllButtonProps): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const idLookup = useCommand(readMatchingIds, { playsHaptic: false });

  function selectAll(): void {
    idLookup.run(criteria, {
      onSuccess: onSelect,
      onError: () => showSnackbar(t('common.loadFailed.title')),
    });
  }

  return (
    <Button
      variant="link"
      label={t(isAllSelected ? 'home.selection.deselectAll' : 'home.selection.selectAll')}
      onPress={isAllSelected ? () => onSelect([]) : selectAll}
    />
  );
}
