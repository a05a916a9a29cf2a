import type { AppContext } from './AppContext';
import { UserFacingError } from './UserFacingError';

/** Records any error except a `UserFacingError`, which is an expected refusal. */
export function recordUnexpectedError({ crashReporter }: AppContext, error: unknown): void {
  if (!(error instanceof UserFacingError)) {
    crashReporter.recordError(error);
  }
}
