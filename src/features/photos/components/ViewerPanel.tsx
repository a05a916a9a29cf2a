import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CalendarDate } from '../../../domain/calendarDate';
import type { Photo } from '../../../domain/photo';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { describeDay } from '../../../shared/photos/describeDay';
import { FIXED_COLORS } from '../../../shared/theme/colors';
import { ThemeContext, THEMES } from '../../../shared/theme/theme';
import { RADIUS, SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { IconButton } from '../../../shared/ui/IconButton';
import { Touchable } from '../../../shared/ui/Touchable';

interface ViewerPanelProps {
  photo: Photo;
  startDate: CalendarDate;
  hasPrevious: boolean;
  hasNext: boolean;
  onMove: (offset: -1 | 1) => void;
  onEdit: () => void;
}

/** The day, date and caption of a photo, and buttons that do what a swipe does. */
export function ViewerPanel({
  photo,
  startDate,
  hasPrevious,
  hasNext,
  onMove,
  onEdit,
}: ViewerPanelProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  return (
    <ThemeContext value={THEMES.dark}>
      <View style={[styles.panel, { paddingBottom }]}>
        <View style={styles.row}>
          <IconButton
            icon="chevron-left"
            label={t('photos.viewer.previous')}
            isDisabled={!hasPrevious}
            onPress={() => onMove(-1)}
          />
          <View accessible style={styles.day}>
            <AppText variant="heading" isCentered>
              {describeDay(photo.takenDate, startDate)}
            </AppText>
            <AppText variant="detail" color="secondaryText" isCentered>
              {formatDate(photo.takenDate)}
            </AppText>
          </View>
          <IconButton
            icon="chevron-right"
            label={t('photos.viewer.next')}
            isDisabled={!hasNext}
            onPress={() => onMove(1)}
          />
        </View>
        <ScrollView alwaysBounceVertical={false}>
          {photo.caption === null ? (
            <Button variant="link" label={t('photos.viewer.addCaption')} onPress={onEdit} />
          ) : (
            <Touchable
              accessibilityHint={t('photos.edit.title')}
              onPress={() => onEdit()}
              style={styles.caption}
            >
              <AppText isCentered>{photo.caption}</AppText>
            </Touchable>
          )}
        </ScrollView>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: '40%',
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.pictureBackground,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  day: { flex: 1 },
  caption: { justifyContent: 'center', paddingVertical: SPACING.sm },
});
