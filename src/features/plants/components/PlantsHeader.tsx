import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import { SearchBox } from '../../../shared/ui/form/SearchBox';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';

interface PlantsHeaderProps {
  canSearch: boolean;
  /** Null while the search field is closed. */
  searchText: string | null;
  onChangeSearchText: (searchText: string | null) => void;
}

export function PlantsHeader({
  canSearch,
  searchText,
  onChangeSearchText,
}: PlantsHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isSearching = canSearch && searchText !== null;
  const closeSearch = (): void => onChangeSearchText(null);
  useBackButton(closeSearch, useIsFocused() && isSearching);

  if (isSearching) {
    return (
      <Header
        title={t('plants.title')}
        leading="back"
        onLeadingPress={closeSearch}
        titleContent={
          <SearchBox
            label={t('plants.search')}
            placeholder={t('plants.searchPlaceholder')}
            value={searchText}
            onChangeText={onChangeSearchText}
            autoFocus
          />
        }
      />
    );
  }
  const searchButton = (
    <IconButton
      icon="magnify"
      label={t('plants.openSearch')}
      onPress={() => onChangeSearchText('')}
    />
  );
  return <Header title={t('plants.title')} actions={canSearch && searchButton} />;
}
