import { FlashList } from '@shopify/flash-list';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const { propagation, photos, timeline } = detail;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const photoPicker = useAddPhotos(propagation.id);
  const [segment, setSegment] = useState<TimelineSegment>('all');
  const entries = segment === 'all' ? timeline : timeline.filter(({ kind }) => kind === segment);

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
              segment={segment}
              onSelectSegment={setSegment}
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
        onScroll={({ nativeEvent }) =>
          onHeroHiddenChange(nativeEvent.contentOffset.y > HERO_VISIBLE_HEIGHT)
        }
        contentContainerStyle={{ paddingBottom }}
      />
      {photoPicker.overlays}
    </>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
