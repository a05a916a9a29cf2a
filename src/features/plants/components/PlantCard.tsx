import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlantSummary } from '../../../domain/plant';
import { t } from '../../../i18n/i18n';
import { getPlantIllustration } from '../../../shared/plants/getPlantIllustration';
import { RADIUS, SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { Picture } from '../../../shared/ui/Picture';

/** The text panel covers this much of the picture, which shows behind its rounded corners. */
const PANEL_OVERLAP = RADIUS.tile;

interface PlantCardProps {
  plant: PlantSummary;
  /** For a grid cell, which truncates long text. */
  isCompact?: boolean;
}

export function describeCuttingCount(count: number): string {
  return count === 0 ? t('plants.noCuttings') : t('common.cuttingCount', { count });
}

export function PlantCard({ plant, isCompact = false }: PlantCardProps): ReactNode {
  // The plant page has its own message for a count of 0.
  const showsCount = isCompact || plant.cuttingCount > 0;
  return (
    <>
      <Picture
        photoUri={plant.photoUri}
        illustration={getPlantIllustration(plant.id)}
        style={[styles.picture, isCompact && styles.compactPicture]}
        illustrationStyle={styles.illustration}
      />
      <Card style={styles.panel}>
        <AppText
          variant={isCompact ? 'cardTitle' : 'heading'}
          numberOfLines={isCompact ? 2 : undefined}
        >
          {plant.name}
        </AppText>
        {plant.species !== null && (
          <AppText
            variant="detail"
            color="secondaryText"
            isItalic
            numberOfLines={isCompact ? 1 : undefined}
          >
            {plant.species}
          </AppText>
        )}
        {showsCount && (
          <View style={styles.countRow}>
            <Icon name="content-cut" size={14} color="secondaryText" />
            <AppText variant="detail" color="secondaryText" style={styles.count}>
              {describeCuttingCount(plant.cuttingCount)}
            </AppText>
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: 1.5,
    borderTopLeftRadius: RADIUS.tile,
    borderTopRightRadius: RADIUS.tile,
  },
  compactPicture: { aspectRatio: 1.15 },
  illustration: { bottom: PANEL_OVERLAP },
  panel: {
    flexGrow: 1,
    marginTop: -PANEL_OVERLAP,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
  },
  countRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: 'auto',
    paddingTop: 2,
  },
  count: { flex: 1 },
});
