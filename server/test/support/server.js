import { Program } from './program.js';
import { waitFor } from './wait-for.js';

export class Server {
  constructor(checkout) {
    this.checkout = checkout;
  }

  // It may be started again once it has stopped. Its url then changes, unless PORT is given.
  async start(settings = this.settings) {
    this.settings = settings;
    this.program = new Program('main.js', [], settings, this.checkout);
    this.url = await waitFor('the server to listen', () => {
      if (this.program.hasEnded) throw new Error(`The server did not start:\n${this.log}`);
      return this.log.match(/"Listening on (http:[^"]+)"/)?.[1];
    });
    this.startLog = this.program.stdout;
    return this;
  }

  // All that it has printed since it last started.
  get log() {
    return this.program.stdout + this.program.stderr;
  }

  // Forgets what it has printed since it began to listen.
  resetLog() {
    Object.assign(this.program, { stdout: this.startLog, stderr: '' });
  }

  // For a server that was started with clockAt().
  async moveClockTo(time) {
    const { program } = this;
    const logStart = program.stdout.length;
    program.child.stdin.write(time);
    await waitFor('the clock to move', () => program.stdout.includes('clock has moved', logStart));
  }

  stop(signal = 'SIGTERM') {
    this.program?.child.kill(signal);
    return this.program?.ended;
  }
}

// Settings under which a server's clock stands at that time. PostgreSQL's clock runs on, so choose
// a time some days ahead, when new offers are on and sign-ins are good by both clocks.
export function clockAt(time) {
  const preload = new URL('./fixed-clock.js', import.meta.url);
  return { NODE_OPTIONS: `--import=${preload}`, FIXED_TIME: time };
}
