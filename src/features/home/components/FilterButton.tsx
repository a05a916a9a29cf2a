import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countActiveFilters, type ListFilters } from '../../../domain/listCriteria';
import { IconButton } from '../../../shared/ui/IconButton';
import { FilterSheet } from './FilterSheet';

interface FilterButtonProps {
  filters: ListFilters;
  matchCount: number;
  onChange: (filters: ListFilters) => void;
}

export function FilterButton(sheetProps: FilterButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = countActiveFilters(sheetProps.filters);
  return (
    <>
      <IconButton
        icon="tune-variant"
        variant={count === 0 ? 'default' : 'primary'}
        label={count === 0 ? t('home.filters.title') : t('home.filters.openActive', { count })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <FilterSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
