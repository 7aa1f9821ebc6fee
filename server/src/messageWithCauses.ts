export function messageWithCauses(error: unknown): string {
  // How Node reports a host that refused on all its addresses. Its own message is empty.
  if (error instanceof AggregateError) return error.errors.map(messageWithCauses).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${messageWithCauses(error.cause)}` : error.message;
}
