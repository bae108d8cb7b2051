import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const THIS_CHECKOUT = fileURLToPath(new URL('../../..', import.meta.url));

// What pg may need to log in, and the cache with which Node 22 and later start sooner. No other
// setting leaks in from the developer's shell.
const INHERITED_SETTINGS = Object.fromEntries(
  Object.entries(process.env).filter(([name]) =>
    /^(PG[A-Z]+|USER|HOME|NODE_COMPILE_CACHE)$/.test(name),
  ),
);

// A script of the server's build, running as a process of its own.
export class Program {
  stdout = '';
  stderr = '';
  hasEnded = false;

  constructor(script, commandLine, settings, checkout = THIS_CHECKOUT) {
    const file = path.resolve(checkout, 'server/dist', script);
    this.child = spawn(process.execPath, [file, ...commandLine], {
      env: { ...INHERITED_SETTINGS, ...settings },
    });
    this.child.stdout.setEncoding('utf8').on('data', (text) => (this.stdout += text));
    this.child.stderr.setEncoding('utf8').on('data', (text) => (this.stderr += text));

    this.ended = once(this.child, 'close').then(([exitCode, signal]) => {
      this.hasEnded = true;
      return { exitCode, signal, stdout: this.stdout, stderr: this.stderr };
    });
  }
}
