import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Propagation } from '../../../../domain/propagation';
import { hasWaterSchedule } from '../../../../domain/waterSchedule';
import { RADIUS, SPACING } from '../../../../shared/theme/tokens';
import { AppText } from '../../../../shared/ui/AppText';
import { Button } from '../../../../shared/ui/Button';
import { Card } from '../../../../shared/ui/Card';
import { IconCircle } from '../../../../shared/ui/IconCircle';
import type { TimelineSegment } from './TimelineHeading';

interface EmptyTimelineProps {
  /** `all` is never empty, because it holds the start. */
  segment: TimelineSegment;
  propagation: Propagation;
  onAddPhoto: () => void;
}

export function EmptyTimeline({ segment, propagation, onAddPhoto }: EmptyTimelineProps): ReactNode {
  const { t } = useTranslation();
  const isPhotoSegment = segment === 'photo';
  const waterTextKey = hasWaterSchedule(propagation) ? 'water' : 'unscheduledWater';
  const textKey = isPhotoSegment ? 'photo' : waterTextKey;
  return (
    <Card style={styles.card}>
      <IconCircle
        icon={isPhotoSegment ? 'camera-outline' : 'water-outline'}
        size={56}
        color="accent"
      />
      <AppText variant="cardTitle" isCentered>
        {t(`detail.timeline.empty.${textKey}.title`)}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {t(`detail.timeline.empty.${textKey}.message`)}
      </AppText>
      {isPhotoSegment && (
        <Button
          variant="link"
          label={t('detail.timeline.empty.photo.action')}
          onPress={onAddPhoto}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADIUS.tile },
});
