import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { PlantSummary } from '../../../domain/plant';
import { getPlantIllustration } from '../../../shared/plants/getPlantIllustration';
import { createThemedStyles } from '../../../shared/theme/theme';
import { RADIUS } from '../../../shared/theme/tokens';
import { NodeCard } from './NodeCard';

interface RootNodeProps {
  plant: PlantSummary;
  /** Sets the size and the position. */
  style: StyleProp<ViewStyle>;
}

/** Not a button, because its page is the one that is open. */
export function RootNode({ plant, style }: RootNodeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stateLabel = t('plants.tree.thisPlant');
  return (
    <View accessible role="group" aria-label={`${plant.name}, ${stateLabel}`} style={style}>
      <NodeCard
        name={plant.name}
        stateLabel={stateLabel}
        photoUri={plant.photoUri}
        illustration={getPlantIllustration(plant.id)}
      />
      <View style={styles.outline} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: RADIUS.tile,
  },
}));
