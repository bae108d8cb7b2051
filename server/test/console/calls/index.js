// For each of the console's routes: sets up and gives a call that would succeed. Every file beside
// this one adds a subject's routes.
const subjects = import.meta.glob('./*-calls.js', { eager: true, import: 'default' });

export function consoleCalls(stack) {
  const asOperator = async (parts) => ({ caller: await stack.signedInOperator(), ...parts });
  return Object.assign({}, ...Object.values(subjects).map((callsOf) => callsOf(stack, asOperator)));
}
