import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countActiveFilters, EMPTY_FILTERS, type ListFilters } from '../../../domain/listCriteria';
import { METHODS, STAGES } from '../../../domain/propagation';
import { METHOD_ICONS, STAGE_ICONS } from '../../../shared/propagations/icons';
import { useLocations } from '../../../shared/propagations/useLocations';
import { Button } from '../../../shared/ui/Button';
import { Chip, ChipGroup } from '../../../shared/ui/Chip';
import { Field } from '../../../shared/ui/form/Field';
import type { IconName } from '../../../shared/ui/Icon';
import { Sheet } from '../../../shared/ui/overlays/Sheet';
import { toggleValue } from '../toggleValue';

/** Every chip is mounted. Search finds a location that is used too rarely to have one. */
const MAX_LOCATION_COUNT = 60;

interface FilterFieldProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValues: readonly Value[];
  getLabel: (value: Value) => string;
  getIcon: (value: Value) => IconName;
  onChange: (selectedValues: Value[]) => void;
}

interface FilterSheetProps {
  filters: ListFilters;
  matchCount: number;
  onChange: (filters: ListFilters) => void;
  onClose: () => void;
}

function FilterField<Value extends string>({
  label,
  values,
  selectedValues,
  getLabel,
  getIcon,
  onChange,
}: FilterFieldProps<Value>): ReactNode {
  return (
    <Field label={label}>
      <ChipGroup>
        {values.map((value) => (
          <Chip
            key={value}
            role="checkbox"
            label={getLabel(value)}
            icon={getIcon(value)}
            isSelected={selectedValues.includes(value)}
            onPress={() => onChange(toggleValue(selectedValues, value))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

/** Each change applies at once, so closing the sheet in any way keeps it. */
export function FilterSheet({
  filters,
  matchCount,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const mostUsedLocations = useLocations().slice(0, MAX_LOCATION_COUNT);
  // A selected location stays listed after its last propagation has moved.
  const locations = [...new Set([...mostUsedLocations, ...filters.locations])];
  return (
    <Sheet title={t('home.filters.title')} onClose={onClose}>
      <FilterField
        label={t('home.filters.stage')}
        values={STAGES}
        selectedValues={filters.stages}
        getLabel={(stage) => t(`propagation.stages.${stage}`)}
        getIcon={(stage) => STAGE_ICONS[stage]}
        onChange={(stages) => onChange({ ...filters, stages })}
      />
      <FilterField
        label={t('home.filters.method')}
        values={METHODS}
        selectedValues={filters.methods}
        getLabel={(method) => t(`propagation.methods.${method}`)}
        getIcon={(method) => METHOD_ICONS[method]}
        onChange={(methods) => onChange({ ...filters, methods })}
      />
      {locations.length > 0 && (
        <FilterField
          label={t('home.location.label')}
          values={locations}
          selectedValues={filters.locations}
          getLabel={(location) => location}
          getIcon={() => 'map-marker-outline'}
          onChange={(selectedLocations) => onChange({ ...filters, locations: selectedLocations })}
        />
      )}
      <View>
        <Button label={t('home.filters.show', { count: matchCount })} onPress={onClose} />
        <Button
          variant="link"
          label={t('home.filters.reset')}
          isDisabled={countActiveFilters(filters) === 0}
          onPress={() => onChange(EMPTY_FILTERS)}
        />
      </View>
    </Sheet>
  );
}
