import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListFilters } from '../../../domain/listCriteria';
import { SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';

interface FilterSummaryProps {
  filters: ListFilters;
  onClear: () => void;
}

/** Names the active filters, and renders nothing when there are none. */
export function FilterSummary({ filters, onClear }: FilterSummaryProps): ReactNode {
  const { t } = useTranslation();
  const labels = [
    ...filters.stages.map((stage) => t(`propagation.stages.${stage}`)),
    ...filters.methods.map((method) => t(`propagation.methods.${method}`)),
    ...filters.locations,
  ];
  if (labels.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="filter-variant" size={18} color="accent" />
      <AppText variant="label" numberOfLines={2} style={styles.labels}>
        {labels.join(' · ')}
      </AppText>
      <Button variant="link" label={t('home.filters.clear')} onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.sm,
    paddingLeft: 6,
  },
  labels: { flex: 1 },
});
