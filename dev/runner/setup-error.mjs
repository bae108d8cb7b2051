// A failure that the developer can mend. It is printed as a sentence, with no stack.
export class SetupError extends Error {}

export function exitWith(error) {
  console.error(error instanceof SetupError ? error.message : error.stack);
  process.exit(1);
}
