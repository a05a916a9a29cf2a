import { type ReactNode, use, useRef, useState } from 'react';
import { Controller, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PropagationFields } from '../../../commands/propagations/propagationFields';
import { LocationField } from '../../../shared/propagations/LocationField';
import { SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { ScrollToFieldContext } from '../../../shared/ui/form/ScrollToFieldContext';
import { IconCircle } from '../../../shared/ui/IconCircle';
import { Touchable } from '../../../shared/ui/Touchable';
import { FormTextField } from './FormTextField';

const OPTIONAL_FIELDS = ['parentPlantId', 'location', 'notes'] as const;
const COLLAPSIBLE_FIELDS = [...OPTIONAL_FIELDS, 'count'];

interface MoreDetailsProps {
  /** Names the fields inside. */
  summary: string;
  /** The fields above the location and the notes. */
  children: ReactNode;
}

/** Starts expanded when one of its fields has a value, and expands when one has an error. */
export function MoreDetails({ summary, children }: MoreDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<PropagationFields>();
  const { errors } = useFormState({ control });
  const titleRef = useRef<View>(null);
  const scrollToField = use(ScrollToFieldContext);
  const [isExpanded, setIsExpanded] = useState(() => getValues(OPTIONAL_FIELDS).some(Boolean));
  if (!isExpanded && COLLAPSIBLE_FIELDS.some((name) => name in errors)) {
    setIsExpanded(true);
  }

  function toggleExpansion(): void {
    setIsExpanded(!isExpanded);
    // On a small screen the fields would otherwise appear out of view.
    if (!isExpanded && titleRef.current) {
      scrollToField?.(titleRef.current);
    }
  }

  return (
    <>
      <Touchable
        aria-label={t('form.moreDetails')}
        aria-expanded={isExpanded}
        accessibilityHint={summary}
        onPress={toggleExpansion}
        style={styles.toggle}
      >
        <View ref={titleRef} style={styles.text}>
          <AppText variant="strong" color="accent">
            {t('form.moreDetails')}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {summary}
          </AppText>
        </View>
        <IconCircle icon={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && (
        <>
          {children}
          <Controller
            control={control}
            name="location"
            render={({ field, fieldState }) => (
              <LocationField
                ref={field.ref}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField
            name="notes"
            label={t('form.notes')}
            placeholder={t('form.notesPlaceholder')}
            multiline
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  text: { flex: 1 },
});
