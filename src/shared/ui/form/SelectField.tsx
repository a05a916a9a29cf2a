import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { Field, type FieldProps, useFieldStyles } from './Field';

interface SelectFieldProps extends FieldProps {
  valueText: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  valueText,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={() => onPress()}
        style={[styles.control, fieldProps.error !== undefined && styles.invalid]}
      >
        <AppText numberOfLines={1} style={styles.value}>
          {valueText}
        </AppText>
        <Icon name={icon} />
      </Touchable>
    </Field>
  );
}
