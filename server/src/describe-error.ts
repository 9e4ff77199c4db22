/** The message alone: the other fields of a database error can quote a user's text. */
export function describeError(error: unknown): string {
  // Node reports a failed connection to a host with several addresses with no message of its own.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}
