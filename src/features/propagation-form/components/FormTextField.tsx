import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import type { PropagationFields } from '../../../commands/propagations/propagationFields';
import { TextField, type TextFieldProps } from '../../../shared/ui/form/TextField';

type TextFieldName = 'nickname' | 'notes';

export function FormTextField({
  name,
  ...textFieldProps
}: TextFieldProps & { name: TextFieldName }): ReactNode {
  return (
    <Controller<PropagationFields, TextFieldName>
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...textFieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
