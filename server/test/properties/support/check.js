import fc from 'fast-check';

// Every run tries the same cases. To try others: PROPERTY_SEED=7 npx vitest run properties
export const SEED = Number(process.env.PROPERTY_SEED ?? 1);

// Tries each of the examples, then `runs` generated cases, and shrinks the first that fails.
export function checkAll(arbitrary, { examples = [], runs }, check) {
  return fc.assert(fc.asyncProperty(arbitrary, check), {
    seed: SEED,
    examples: examples.map((example) => [example]),
    numRuns: examples.length + runs,
  });
}
