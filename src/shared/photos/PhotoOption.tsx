import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import type { Photo } from '../../domain/photo';
import type { Propagation } from '../../domain/propagation';
import { useFormatter } from '../hooks/useFormatter';
import { createThemedStyles } from '../theme/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Picture } from '../ui/Picture';
import { Touchable } from '../ui/Touchable';
import { describeDay } from './describeDay';

interface PhotoOptionProps {
  photo: Photo;
  propagation: Propagation;
  width: DimensionValue;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A square thumbnail with its day, as one choice among a propagation's photos. */
export function PhotoOption({
  photo,
  propagation,
  width,
  isSelected,
  isDisabled = false,
  onPress,
}: PhotoOptionProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const day = describeDay(photo.takenDate, propagation.startDate);
  return (
    <Touchable
      role="radio"
      aria-label={`${day}, ${formatDate(photo.takenDate)}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.option, { width }]}
    >
      <View style={[styles.outline, isSelected && styles.selected]}>
        <Picture photoUri={photo.localUri} illustration={propagation} style={styles.picture} />
      </View>
      <AppText
        variant={isSelected ? 'badge' : 'caption'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        isCentered
      >
        {day}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { gap: 2 },
  outline: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.cell + SPACING.xs,
  },
  selected: { borderColor: colors.accent },
  picture: { aspectRatio: 1, borderRadius: RADIUS.cell },
}));
