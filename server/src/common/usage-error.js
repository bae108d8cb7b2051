// A failure that whoever ran the command can mend. It is printed as one line, with no stack.
export class UsageError extends Error {}

export function requireAllFound(kind, ids, rows) {
  const unknownId = ids.find((id) => !rows.some((row) => row.id === id));
  if (unknownId) throw new UsageError(`No ${kind} has the id ${unknownId}. Nothing was changed.`);
}

export function exitWith(error) {
  console.error(error instanceof UsageError ? printable(error.message) : error.stack);
  process.exit(1);
}

// Keeps users' text from moving the cursor, changing colours or reversing a terminal's line.
export function printable(text) {
  return String(text).replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ');
}
