import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, View } from 'react-native';
import type { SpeciesIdentity } from '../../domain/species';
import { prepareSpeciesIndex } from '../../species/speciesIndex';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { TextField } from '../ui/form/TextField';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { SuggestionRow } from './SuggestionRow';
import { useSpeciesSuggestions } from './useSpeciesSuggestions';

interface SpeciesFieldProps {
  value: SpeciesIdentity;
  onChange: (value: SpeciesIdentity) => void;
  error?: string;
  ref?: Ref<TextInput>;
  /** Stands to the left of the input. The suggestions use the full width below both. */
  leading?: ReactNode;
}

/** Free text with type-ahead. Only choosing a suggestion sets `speciesKey`; an edit clears it. */
export function SpeciesField({
  value,
  onChange,
  error,
  ref,
  leading,
}: SpeciesFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // The list stays open on blur, so that the user can hide the keyboard to see all of it.
  const [isListOpen, setIsListOpen] = useState(false);
  const suggestions = useSpeciesSuggestions(isListOpen ? value.species : '');
  const isFromList = value.speciesKey !== null;

  function editText(species: string): void {
    setIsListOpen(true);
    onChange({ species, speciesKey: null });
  }

  function confirmValue({ species, speciesKey }: SpeciesIdentity): void {
    setIsListOpen(false);
    Keyboard.dismiss();
    onChange({ species, speciesKey });
  }

  return (
    <View style={styles.container}>
      <View style={styles.inputRow}>
        {leading}
        <View style={styles.input}>
          <TextField
            ref={ref}
            label={t('species.label')}
            placeholder={t('species.placeholder')}
            value={value.species}
            error={error}
            isItalic={isFromList}
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            onFocus={() => void prepareSpeciesIndex()}
            onChangeText={editText}
            onSubmitEditing={() => setIsListOpen(false)}
            trailing={
              isFromList ? <Icon name="check-circle" color="accent" /> : <Icon name="magnify" />
            }
          />
        </View>
      </View>
      {suggestions.length > 0 && (
        <View role="group" aria-label={t('species.suggestions')} style={styles.list}>
          {suggestions.map((suggestion) => (
            <SuggestionRow
              key={suggestion.species}
              suggestion={suggestion}
              onPress={() => confirmValue(suggestion)}
            />
          ))}
          <Touchable onPress={() => confirmValue(value)} style={styles.keepText}>
            <AppText variant="label" color="accent" numberOfLines={2}>
              {t('species.keepText', { text: value.species.trim() })}
            </AppText>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.sm },
  inputRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  input: { flex: 1 },
  list: {
    borderWidth: 1,
    borderColor: colors.fill,
    borderRadius: RADIUS.control,
    backgroundColor: colors.sheet,
  },
  keepText: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
