import type { ReactNode } from 'react';
import {
  type FieldValues,
  FormProvider,
  type Path,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { AppContext } from '../../../commands/AppContext';
import { getUserMessage, UserFacingError } from '../../../commands/UserFacingError';
import { useCommand } from '../../hooks/useCommand';
import { useSnackbar } from '../../hooks/useSnackbar';
import { FormLayout } from './FormLayout';
import { useDiscardGuard } from './useDiscardGuard';

interface CommandFormProps<Values extends FieldValues, Result> {
  form: UseFormReturn<Values>;
  command: (context: AppContext, values: Values) => Promise<Result>;
  submitLabel: string;
  /** Leaves the screen. */
  onSaved: (result: Result) => void;
  children: ReactNode;
}

/** Submits `form` to `command`, shows a refusal beside its field, and guards unsaved input. */
export function CommandForm<Values extends FieldValues, Result>({
  form,
  command,
  submitLabel,
  onSaved,
  children,
}: CommandFormProps<Values, Result>): ReactNode {
  const showSnackbar = useSnackbar();
  const save = useCommand(command);
  const { isDirty } = useFormState({ control: form.control });
  const { allowLeaving, discardDialog } = useDiscardGuard(isDirty);

  function showError(error: unknown): void {
    const message = getUserMessage(error);
    if (error instanceof UserFacingError && error.field && error.field in form.getValues()) {
      Keyboard.dismiss();
      form.setError(error.field as Path<Values>, { message });
    } else {
      showSnackbar(message);
    }
  }

  function leaveForm(result: Result): void {
    allowLeaving();
    onSaved(result);
  }

  const submitForm = form.handleSubmit((values) =>
    save.run(values, { onSuccess: leaveForm, onError: showError }),
  );

  return (
    <FormProvider {...form}>
      <FormLayout
        submitLabel={submitLabel}
        isSubmitting={save.isPending}
        onSubmit={() => void submitForm()}
      >
        {children}
      </FormLayout>
      {/* A save that has started cannot be discarded. */}
      {!save.isPending && discardDialog}
    </FormProvider>
  );
}
