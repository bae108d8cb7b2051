import { vi } from 'vitest';
import { exitWith } from '../../dist/common/errors.js';
import { program } from '../../dist/operator/program.js';
import { stackForThisFile } from '../support/vitest.js';

// A stack whose operator() runs commands, one at a time, inside the test's own process: a new one
// would spend seconds on its imports. usage.test.js runs the command line as a real process.
export function stackForCommands() {
  const stack = stackForThisFile();

  async function operator(...commandLine) {
    const result = { exitCode: 0, stdout: '', stderr: '' };
    for (const [name, value] of Object.entries(stack.settingsWith())) vi.stubEnv(name, value);
    vi.spyOn(console, 'log').mockImplementation((line) => (result.stdout += `${line}\n`));
    vi.spyOn(console, 'error').mockImplementation((line) => (result.stderr += `${line}\n`));
    vi.spyOn(process, 'exit').mockImplementation((code) => (result.exitCode = code));

    await program.parseAsync(commandLine, { from: 'user' }).catch(exitWith);

    vi.restoreAllMocks();
    vi.unstubAllEnvs();
    return result;
  }

  return { ...stack, operator };
}
