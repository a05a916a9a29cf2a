import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Photo } from '../../domain/photo';
import { useFormatter } from '../hooks/useFormatter';
import { createThemedStyles } from '../theme/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/overlays/Sheet';
import { Picture } from '../ui/Picture';
import { Touchable } from '../ui/Touchable';
import { describeDay } from './describeDay';
import { PhotoOption } from './PhotoOption';
import type { PhotoHistory } from './usePhotoHistory';
import type { PhotoPair } from './usePhotoPair';

const COLUMN_COUNT = 3;
/** Up to this many photos, the sheet is only as tall as its grid. */
const MAX_UNVIRTUALIZED_COUNT = 9;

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
  const isVirtualized = photos.length > MAX_UNVIRTUALIZED_COUNT;

  function selectPhoto(newPhoto: Photo): void {
    setIsPicking(false);
    pair.selectPhotos(newPhoto, otherPhoto);
  }

  function renderOption({ item }: { item: Photo }): ReactElement {
    return (
      <PhotoOption
        key={item.id}
        photo={item}
        propagation={propagation}
        width={`${100 / COLUMN_COUNT}%`}
        isSelected={item.id === photo.id}
        isDisabled={item.id === otherPhoto.id}
        onPress={() => selectPhoto(item)}
      />
    );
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
        <Sheet
          title={t(`photos.pair.${side}.choose`)}
          hasOwnList={isVirtualized}
          onClose={() => setIsPicking(false)}
        >
          {isVirtualized ? (
            <BottomSheetFlatList
              data={photos}
              numColumns={COLUMN_COUNT}
              windowSize={3}
              renderItem={renderOption}
              contentContainerStyle={styles.list}
            />
          ) : (
            <View style={styles.grid}>{photos.map((item) => renderOption({ item }))}</View>
          )}
        </Sheet>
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
  list: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
}));
