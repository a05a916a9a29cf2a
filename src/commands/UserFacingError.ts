import { t } from '../i18n/i18n';

/**
 * An expected refusal, which is explained to the user and not reported. `message` is technical and
 * holds no user text; `userMessage` is the translated sentence.
 */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
  readonly userMessage: string;
  /** The input field that caused the refusal, so that a form can show the message beside it. */
  readonly field: string | undefined;

  constructor(message: string, userMessage: string, field?: string) {
    super(message);
    this.userMessage = userMessage;
    this.field = field;
  }
}

export function getUserMessage(error: unknown, fallbackMessage?: string): string {
  if (error instanceof UserFacingError) {
    return error.userMessage;
  }
  return fallbackMessage ?? t('errors.saveFailed');
}
