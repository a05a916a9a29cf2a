import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Photo } from '../../domain/photo';
import { useFormatter } from '../hooks/useFormatter';
import { createThemedStyles } from '../theme/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';
import { Touchable } from '../ui/Touchable';
import { describeDay } from './describeDay';
import { PhotoGridSheet } from './PhotoGridSheet';
import type { PhotoHistory } from './usePhotoHistory';
import type { PhotoPair } from './usePhotoPair';

interface PhotoPairPickerProps extends PhotoHistory {
  pair: PhotoPair;
}

function SidePicker({
  side,
  pair,
  propagation,
  photos,
}: PhotoPairPickerProps & { side: 'before' | 'after' }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const [isPicking, setIsPicking] = useState(false);
  const photo = pair[side];
  const otherPhoto = side === 'before' ? pair.after : pair.before;
  const label = t(`photos.pair.${side}.label`);
  const day = describeDay(photo.takenDate, propagation.startDate);

  function selectPhoto(newPhoto: Photo): void {
    setIsPicking(false);
    pair.selectPhotos(newPhoto, otherPhoto);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${day}, ${formatDate(photo.takenDate)}`}
        onPress={() => setIsPicking(true)}
        style={styles.cell}
      >
        <Picture photoUri={photo.localUri} illustration={propagation} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {label}
          </AppText>
          <AppText variant="label" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {day}
          </AppText>
        </View>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isPicking && (
        <PhotoGridSheet
          title={t(`photos.pair.${side}.choose`)}
          propagation={propagation}
          // Each grid starts with the default photo of its side.
          photos={side === 'before' ? photos : photos.toReversed()}
          selectedPhotoId={photo.id}
          disabledPhotoId={otherPhoto.id}
          onSelect={selectPhoto}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** The Before and After buttons. Each opens a grid of the propagation's photos. */
export function PhotoPairPicker(props: PhotoPairPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SidePicker {...props} side="before" />
      <SidePicker {...props} side="after" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  thumbnail: { width: 40, height: 40, borderRadius: 10 },
  text: { flex: 1, marginLeft: SPACING.sm },
}));
