import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { normalizeText } from '../../domain/text';
import { SPACING } from '../theme/tokens';
import { Chip, ChipGroup } from '../ui/Chip';
import { TextField } from '../ui/form/TextField';
import { useLocations } from './useLocations';

const MAX_SUGGESTION_COUNT = 6;

interface LocationFieldProps {
  value: string;
  onChange: (location: string) => void;
  error?: string;
  ref?: Ref<TextInput>;
}

function selectSuggestions(locations: readonly string[], text: string): string[] {
  const normalizedText = normalizeText(text);
  return locations
    .filter((location) => location !== text && normalizeText(location).includes(normalizedText))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Free text, with the matching locations of other propagations one tap away. */
export function LocationField({ value, onChange, ...fieldProps }: LocationFieldProps): ReactNode {
  const { t } = useTranslation();
  const suggestions = selectSuggestions(useLocations(), value);
  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        label={t('home.location.label')}
        placeholder={t('home.location.placeholder')}
        value={value}
        onChangeText={onChange}
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((location) => (
            <Chip
              key={location}
              role="button"
              icon="map-marker-outline"
              label={location}
              onPress={() => onChange(location)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
