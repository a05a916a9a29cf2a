import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IllustrationSubject } from '../../../shared/illustrations/PlantIllustration';
import { RADIUS, SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { Picture } from '../../../shared/ui/Picture';
import { MAX_NODE_FONT_SCALE } from './treeLayout';

interface NodeCardProps {
  name: string;
  stateLabel: string;
  photoUri: string | null;
  illustration: IllustrationSubject;
}

/** Fills its parent. */
export function NodeCard({ name, stateLabel, photoUri, illustration }: NodeCardProps): ReactNode {
  return (
    <Card isMuted={illustration.outcome === 'failed'} style={styles.card}>
      <Picture photoUri={photoUri} illustration={illustration} style={styles.picture} />
      <AppText
        variant="label"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_NODE_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText
        variant="caption"
        color="secondaryText"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_NODE_FONT_SCALE}
      >
        {stateLabel}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  // A name of two lines takes its second line from the picture's height.
  picture: {
    flex: 1,
    alignSelf: 'center',
    aspectRatio: 1,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  name: { lineHeight: 16 },
});
