import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_FOLDER } from './settings.mjs';
import { SetupError } from './setup-error.mjs';

const OPERATOR = path.join(PROJECT_FOLDER, 'server/dist/operator/main.js');

// Runs one of the operator's commands on the demo's database, and gives what it printed.
export async function runOperator(settings, commandLine) {
  try {
    const { stdout } = await promisify(execFile)(process.execPath, [OPERATOR, ...commandLine], {
      cwd: PROJECT_FOLDER,
      env: { ...process.env, ...settings.server },
    });
    return stdout;
  } catch (error) {
    throw new SetupError(error.stderr?.trim() || error.message);
  }
}
