import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { IconCircle } from '../IconCircle';
import { Touchable } from '../Touchable';
import { Field, type FieldProps, useFieldStyles } from './Field';

interface StepperFieldProps extends FieldProps {
  value: number;
  /** The value with its unit, such as "7 days". */
  valueText: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function StepperField({
  value,
  valueText,
  min,
  max,
  onChange,
  ...fieldProps
}: StepperFieldProps): ReactNode {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <View
        style={[fieldStyles.control, styles.stepper, error !== undefined && fieldStyles.invalid]}
      >
        <Touchable
          aria-label={t('common.decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
          style={styles.button}
        >
          <IconCircle icon="minus" />
        </Touchable>
        <AppText aria-live="polite" variant="strong" isCentered style={fieldStyles.value}>
          {valueText}
        </AppText>
        <Touchable
          aria-label={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
          style={styles.button}
        >
          <IconCircle icon="plus" />
        </Touchable>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 0, paddingHorizontal: 0 },
  button: { alignItems: 'center', justifyContent: 'center' },
});
