import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Plant } from '../../../domain/plant';
import { SPACING } from '../../../shared/theme/tokens';
import { Chip } from '../../../shared/ui/Chip';
import { useOpenRecord } from '../hooks/useOpenRecord';

interface OriginLinksProps {
  plant: Plant;
  parentPlant: Plant | null;
}

/** Links a promoted plant to its parent and to the propagation that it was. */
export function OriginLinks({ plant, parentPlant }: OriginLinksProps): ReactNode {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { originPropagationId } = plant;
  if (originPropagationId === null) {
    return null;
  }
  return (
    <View style={styles.row}>
      {parentPlant && (
        <View style={styles.parentLink}>
          <Chip
            role="button"
            icon="arrow-up"
            label={t('plants.tree.parentLink', { name: parentPlant.name })}
            onPress={() => openRecord('plant', parentPlant.id)}
          />
        </View>
      )}
      <View style={parentPlant && styles.historyLink}>
        <Chip
          role="button"
          icon="history"
          label={t('plants.tree.historyLink')}
          onPress={() => openRecord('propagation', originPropagationId)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  parentLink: { flexShrink: 1 },
  historyLink: { maxWidth: '52%' },
});
