import { FlashList } from '@shopify/flash-list';
import { memo, type ReactNode, useRef, useState } from 'react';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAddPhotos } from '../../../shared/photos/useAddPhotos';
import { SPACING } from '../../../shared/theme/tokens';
import type { OpenOverlay } from '../DetailOverlay';
import type { PropagationDetail } from '../hooks/usePropagationDetail';
import { HERO_VISIBLE_HEIGHT } from './summary/Hero';
import { Summary } from './summary/Summary';
import { EmptyTimeline } from './timeline/EmptyTimeline';
import { EventRow } from './timeline/EventRow';
import { PhotoRow } from './timeline/PhotoRow';
import { TimelineHeading, type TimelineSegment } from './timeline/TimelineHeading';

interface DetailContentProps {
  detail: PropagationDetail;
  onOpenOverlay: OpenOverlay;
  onHeroHiddenChange: (isHeroHidden: boolean) => void;
}

/** The whole scrolling page: one list of timeline entries, with the summary as its header. */
export const DetailContent = memo(function DetailContent({
  detail,
  onOpenOverlay,
  onHeroHiddenChange,
}: DetailContentProps): ReactNode {
  const { propagation, photos, waterLogs, timeline } = detail;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const photoPicker = useAddPhotos(propagation.id);
  const [segment, setSegment] = useState<TimelineSegment>('all');
  const [minContentHeight, setMinContentHeight] = useState(0);
  const viewportBottomRef = useRef(0);
  const entries = segment === 'all' ? timeline : timeline.filter(({ kind }) => kind === segment);

  function trackScroll({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    viewportBottomRef.current = contentOffset.y + layoutMeasurement.height;
    onHeroHiddenChange(contentOffset.y > HERO_VISIBLE_HEIGHT);
  }

  function selectSegment(newSegment: TimelineSegment): void {
    // A shorter list would otherwise reduce the scroll offset and move the segments.
    setMinContentHeight(viewportBottomRef.current);
    setSegment(newSegment);
  }

  return (
    <>
      <FlashList
        testID="detail-list"
        data={entries}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => entry.kind}
        renderItem={({ item: entry }) => (
          <View style={styles.row}>
            {entry.kind === 'photo' ? (
              <PhotoRow photo={entry.photo} propagation={propagation} />
            ) : (
              <EventRow
                event={entry}
                startDate={propagation.startDate}
                onOpenOverlay={onOpenOverlay}
              />
            )}
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <Summary
              detail={detail}
              onOpenOverlay={onOpenOverlay}
              onAddPhoto={photoPicker.openPicker}
            />
            <TimelineHeading
              propagationId={propagation.id}
              photoCount={photos.length}
              waterLogCount={waterLogs.length}
              segment={segment}
              onSelectSegment={selectSegment}
            />
          </View>
        }
        ListEmptyComponent={
          <View style={styles.row}>
            <EmptyTimeline
              segment={segment}
              propagation={propagation}
              onAddPhoto={photoPicker.openPicker}
            />
          </View>
        }
        // The default would scroll the page whenever an entry is added at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
        contentContainerStyle={{ paddingBottom, minHeight: minContentHeight }}
      />
      {photoPicker.overlays}
    </>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
