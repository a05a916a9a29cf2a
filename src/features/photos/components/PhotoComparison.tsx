import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countDaysBetween } from '../../../domain/calendarDate';
import type { Photo } from '../../../domain/photo';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { PhotoPairPicker } from '../../../shared/photos/PhotoPairPicker';
import type { PhotoHistory } from '../../../shared/photos/usePhotoHistory';
import { usePhotoPair } from '../../../shared/photos/usePhotoPair';
import { useStackNavigation } from '../../../shared/routes';
import { RADIUS, SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Badge } from '../../../shared/ui/Badge';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { Picture } from '../../../shared/ui/Picture';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';
import { MessageState } from '../../../shared/ui/states/MessageState';
import { ComparisonSlider } from './ComparisonSlider';

export function PhotoComparison({ propagation, photos }: PhotoHistory): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useStackNavigation();
  const pair = usePhotoPair(photos);

  if (!pair) {
    return (
      <MessageState
        icon="compare"
        title={t('photos.compare.tooFew.title')}
        message={t('photos.compare.tooFew.message')}
      >
        <Button label={t('common.goBack')} onPress={() => navigation.goBack()} />
      </MessageState>
    );
  }

  function renderPhoto(photo: Photo, alignItems: 'flex-start' | 'flex-end'): ReactNode {
    return (
      <Picture
        photoUri={photo.localUri}
        illustration={propagation}
        style={[styles.picture, { alignItems }]}
      >
        <Badge tone="onPicture" label={formatDate(photo.takenDate)} />
      </Picture>
    );
  }

  const dayCount = countDaysBetween(pair.before.takenDate, pair.after.takenDate);
  return (
    <ScreenScrollView>
      <View style={styles.content}>
        <View style={styles.frame}>
          <ComparisonSlider
            before={renderPhoto(pair.before, 'flex-start')}
            after={renderPhoto(pair.after, 'flex-end')}
          />
        </View>
        <Card style={styles.panel}>
          <View>
            <AppText variant="heading" isCentered>
              {dayCount === 0
                ? t('photos.compare.sameDay')
                : t('photos.compare.daysApart', { count: dayCount })}
            </AppText>
            <AppText variant="detail" color="secondaryText" numberOfLines={1} isCentered>
              {propagation.nickname}
            </AppText>
          </View>
          <PhotoPairPicker pair={pair} propagation={propagation} photos={photos} />
        </Card>
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  frame: {
    flexGrow: 1,
    minHeight: 260,
    maxHeight: 560,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  picture: { flex: 1, padding: SPACING.lg },
  panel: { gap: SPACING.md, marginTop: -RADIUS.card, padding: SPACING.md },
});
