import { runOperator } from './runner/operator.mjs';
import { readSettings } from './runner/settings.mjs';
import { exitWith } from './runner/setup-error.mjs';

// The operator's commands, with the demo's settings filled in.
async function operate() {
  const output = await runOperator(await readSettings(), process.argv.slice(2));
  process.stdout.write(output);
}

await operate().catch(exitWith);
