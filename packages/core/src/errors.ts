/** The innermost message. The query layer wraps errors in one that quotes the query and its values. */
export function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? causeOf(error.cause) : error.message;
}
