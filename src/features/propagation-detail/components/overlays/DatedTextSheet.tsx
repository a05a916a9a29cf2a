import { type ComponentProps, type ReactNode, useState } from 'react';
import type * as z from 'zod';
import type { CalendarDate } from '../../../../domain/calendarDate';
import { EventDateSheet, type ShowError } from '../../../../shared/propagations/EventDateSheet';
import { TextField } from '../../../../shared/ui/form/TextField';

interface DatedTextSheetProps extends Omit<ComponentProps<typeof EventDateSheet>, 'onConfirm'> {
  textLabel: string;
  placeholder: string;
  initialText?: string;
  textSchema: z.ZodString;
  onConfirm: (input: { text: string; date: CalendarDate }, showError: ShowError) => void;
}

/** An `EventDateSheet` with a text field. Closing it with edited text asks first. */
export function DatedTextSheet({
  textLabel,
  placeholder,
  initialText = '',
  textSchema,
  onConfirm,
  ...sheetProps
}: DatedTextSheetProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const textError = textSchema.safeParse(text).error?.issues[0]?.message;

  function submitText(date: CalendarDate, showError: ShowError): void {
    setIsSubmitted(true);
    if (textError === undefined) {
      onConfirm({ text, date }, showError);
    }
  }

  return (
    <EventDateSheet {...sheetProps} hasUnsavedInput={text !== initialText} onConfirm={submitText}>
      <TextField
        multiline
        label={textLabel}
        placeholder={placeholder}
        defaultValue={initialText}
        error={isSubmitted ? textError : undefined}
        onChangeText={setText}
      />
    </EventDateSheet>
  );
}
