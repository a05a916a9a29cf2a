import * as z from 'zod';
import type { CalendarDate } from '../domain/calendarDate';
import { convertToSingleLine, countCodePoints, trimText } from '../domain/text';
import { t } from '../i18n/i18n';
import { UserFacingError } from './UserFacingError';

const isoDateSchema = z.iso.date();

export const calendarDateSchema = z.custom<CalendarDate>(
  (value) => isoDateSchema.safeParse(value).success,
  t('errors.invalidDate'),
);

function limitLength(schema: z.ZodString, maxLength: number): z.ZodString {
  return schema.refine(
    (text) => countCodePoints(text) <= maxLength,
    t('errors.tooLong', { maxLength }),
  );
}

/** Trims the text and limits its length in code points. Blank text is valid. */
export function createTextSchema(maxLength: number): z.ZodString {
  return limitLength(z.string().overwrite(trimText), maxLength);
}

/** For a one-line field, where a pasted line break or tab becomes a space. */
export function createLineSchema(maxLength: number): z.ZodString {
  return limitLength(z.string().overwrite(convertToSingleLine), maxLength);
}

/** Empty optional text is stored as NULL. */
export function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

/** Validates a command's input, and throws the first problem as a `UserFacingError`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') ?? '';
  throw new UserFacingError(
    `input field "${field}" is invalid`,
    issue?.message ?? t('errors.saveFailed'),
    field,
  );
}
