import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { StepperButton } from './StepperButton';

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
        <StepperButton
          icon="minus"
          label={t('common.decrease', { label })}
          valueText={valueText}
          isDisabled={value <= min}
          onStep={() => onChange(value - 1)}
        />
        <AppText aria-live="polite" variant="strong" isCentered style={fieldStyles.value}>
          {valueText}
        </AppText>
        <StepperButton
          icon="plus"
          label={t('common.increase', { label })}
          valueText={valueText}
          isDisabled={value >= max}
          onStep={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 0, paddingHorizontal: 0 },
});
