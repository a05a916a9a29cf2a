import { type ReactNode, type Ref, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../../domain/photo';
import { describeDay } from '../../../shared/photos/describeDay';
import { FIXED_COLORS } from '../../../shared/theme/colors';
import type { Rooting } from '../hooks/useRevealData';
import { CardPicture } from './CardPicture';
import { CardSummary } from './CardSummary';
import { CardTag } from './CardTag';
import { CardWordmark } from './CardWordmark';

/** One layout size on every phone, so that everyone shares the same card. */
export const CARD_SIZE = { width: 360, height: 450 };

interface RevealCardProps {
  ref: Ref<View>;
  rooting: Rooting;
  /** None, one, or before and after. Change the component's `key` when they change. */
  photos: readonly Photo[];
  /** True once every photo has loaded, or has failed and been replaced by the illustration. */
  onReadyChange: (isReady: boolean) => void;
}

export function RevealCard({ ref, rooting, photos, onReadyChange }: RevealCardProps): ReactNode {
  const [settledIds, setSettledIds] = useState<string[]>([]);
  const isReady = photos.every(({ id }) => settledIds.includes(id));
  useEffect(() => onReadyChange(isReady), [isReady, onReadyChange]);

  function markSettled(id: string): void {
    setSettledIds((ids) => (ids.includes(id) ? ids : [...ids, id]));
  }

  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <View style={styles.pictures}>
        {photos.length === 0 && <CardPicture rooting={rooting} />}
        {photos.map((photo) => (
          <CardPicture
            key={photo.id}
            rooting={rooting}
            photo={photo}
            onSettled={() => markSettled(photo.id)}
          >
            {photos.length > 1 && (
              <CardTag isOnPicture label={describeDay(photo.takenDate, rooting.startDate)} />
            )}
          </CardPicture>
        ))}
      </View>
      <CardSummary {...rooting} />
      <CardWordmark />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_SIZE, backgroundColor: FIXED_COLORS.pictureBackground },
  // The text is below the pictures and not over them, because roots are at the bottom of a photo.
  pictures: { flex: 1, flexDirection: 'row', gap: 2 },
});
