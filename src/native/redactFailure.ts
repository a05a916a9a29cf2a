/**
 * Replaces a file operation's error with one that holds only its code. The native message names the
 * path, which can contain a nickname in an export and so must not reach a crash report.
 */
export async function redactFailure<Result>(
  operationName: string,
  operation: Promise<Result>,
): Promise<Result> {
  return operation.catch((error: unknown) => {
    const { code = 'unknown' } = error as { code?: string };
    throw new Error(`${operationName} failed with code ${code}`);
  });
}
