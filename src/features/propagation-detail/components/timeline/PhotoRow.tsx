import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import type { Photo } from '../../../../domain/photo';
import type { Propagation } from '../../../../domain/propagation';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { describeDay } from '../../../../shared/photos/describeDay';
import { useStackNavigation } from '../../../../shared/routes';
import { RADIUS, SPACING } from '../../../../shared/theme/tokens';
import { AppText } from '../../../../shared/ui/AppText';
import { Card } from '../../../../shared/ui/Card';
import { Picture } from '../../../../shared/ui/Picture';
import { Touchable } from '../../../../shared/ui/Touchable';

/** A taller or wider photo is cropped to these limits. */
const ASPECT_RATIO = { min: 1, max: 3 / 2 };

interface PhotoRowProps {
  photo: Photo;
  propagation: Propagation;
}

export function PhotoRow({ photo, propagation }: PhotoRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dayText = describeDay(photo.takenDate, propagation.startDate);
  const dateText = useFormatter().formatDate(photo.takenDate);
  const labelParts = [t('detail.timeline.photo'), dayText, dateText, photo.caption];
  const aspectRatio = clamp(photo.width / photo.height, ASPECT_RATIO.min, ASPECT_RATIO.max);
  return (
    <Touchable
      testID="timeline-entry"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('PhotoViewer', { propagationId: propagation.id, photoId: photo.id })
      }
    >
      <Picture
        photoUri={photo.localUri}
        illustration={propagation}
        style={[styles.picture, { aspectRatio }]}
      />
      <Card style={styles.panel}>
        <View style={styles.titleRow}>
          <AppText variant="cardTitle">{dayText}</AppText>
          <AppText variant="caption" color="secondaryText">
            {dateText}
          </AppText>
        </View>
        {photo.caption !== null && <AppText color="secondaryText">{photo.caption}</AppText>}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: {
    borderTopLeftRadius: RADIUS.tile,
    borderTopRightRadius: RADIUS.tile,
  },
  panel: { marginTop: -RADIUS.tile, paddingVertical: SPACING.md, borderRadius: RADIUS.tile },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
