import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps = FieldProps & TextBoxProps;

export function TextField({ label, error, hint, ...textBoxProps }: TextFieldProps): ReactNode {
  return (
    <Field label={label} error={error} hint={hint}>
      <TextBox {...textBoxProps} aria-label={label} isInvalid={error !== undefined} />
    </Field>
  );
}
