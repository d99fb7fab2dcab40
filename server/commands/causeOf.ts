/** One line that says why a command failed. */
export function causeOf(error: unknown): string {
  // A refused connection is reported once for each address tried, with no message of its own.
  if (error instanceof AggregateError) {
    return causeOf(error.errors[0]);
  }
  const message = error instanceof Error ? error.message : String(error);
  return message.replace(/\s*\n\s*/g, ' ');
}
