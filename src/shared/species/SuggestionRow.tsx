import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { Suggestion } from './buildSuggestions';

interface SuggestionRowProps {
  suggestion: Suggestion;
  onPress: () => void;
}

function describeMatch(
  t: TFunction,
  { otherName, commonName, isGenus }: Suggestion,
): string | null {
  if (otherName !== null) {
    return t('species.alsoCalled', { name: otherName });
  }
  return isGenus && commonName === null ? t('species.anyKind') : null;
}

export function SuggestionRow({ suggestion, onPress }: SuggestionRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { species, speciesKey, commonName, isUsedBefore } = suggestion;
  const note = describeMatch(t, suggestion);
  const label = [commonName, species, note, isUsedBefore && t('species.usedBefore')]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <View style={styles.names}>
        <AppText
          variant="strong"
          isItalic={commonName === null && speciesKey !== null}
          numberOfLines={2}
        >
          {commonName ?? species}
        </AppText>
        {commonName !== null && (
          <AppText variant="detail" color="secondaryText" isItalic>
            {species}
          </AppText>
        )}
        {note !== null && (
          <AppText variant="detail" color="secondaryText">
            {note}
          </AppText>
        )}
      </View>
      {isUsedBefore && <Icon name="history" size={20} color="accent" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.fill,
  },
  names: { flex: 1 },
}));
