import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../../shared/routes';
import { Button } from '../../../../shared/ui/Button';
import { SectionHeading } from '../../../../shared/ui/SectionHeading';
import { SegmentedControl } from '../../../../shared/ui/SegmentedControl';

/** After `all`, each segment is the kind of entry that it shows. */
const SEGMENTS = ['all', 'photo', 'water'] as const;

export type TimelineSegment = (typeof SEGMENTS)[number];

interface TimelineHeadingProps {
  propagationId: string;
  photoCount: number;
  waterLogCount: number;
  segment: TimelineSegment;
  onSelectSegment: (segment: TimelineSegment) => void;
}

export function TimelineHeading({
  propagationId,
  photoCount,
  waterLogCount,
  segment,
  onSelectSegment,
}: TimelineHeadingProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = segment === 'water' ? waterLogCount : photoCount;
  const countKey = segment === 'water' ? 'detail.timeline.waterLogCount' : 'common.photoCount';
  return (
    <>
      <SectionHeading
        title={t('detail.timeline.title')}
        detail={count > 0 ? t(countKey, { count }) : undefined}
        action={
          photoCount >= 2 && (
            <Button
              variant="link"
              label={t('detail.timeline.compare')}
              onPress={() => navigation.navigate('PhotoCompare', { propagationId })}
            />
          )
        }
      />
      <SegmentedControl
        values={SEGMENTS}
        selectedValue={segment}
        getLabel={(value) => t(`detail.timeline.segments.${value}`)}
        onSelect={onSelectSegment}
      />
    </>
  );
}
