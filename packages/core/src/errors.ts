/** The innermost message. The query layer wraps errors in one that quotes the query and its values. */
export function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A connection tried on several addresses fails with a list of errors and no message of its own.
  const inner = error.cause ?? (error.message ? undefined : (error as AggregateError).errors?.[0]);
  return inner ? causeOf(inner) : error.message;
}
