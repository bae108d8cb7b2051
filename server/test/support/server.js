import { Program } from './program.js';
import { waitFor } from './wait-for.js';

export class Server {
  // It may be started again once it has stopped. Its url then changes, unless PORT is given.
  async start(settings = this.settings) {
    this.settings = settings;
    this.program = new Program('main.js', [], settings);
    this.url = await waitFor('the server to listen', () => {
      if (this.program.hasEnded) throw new Error(`The server did not start:\n${this.log}`);
      return this.log.match(/"Listening on (http:[^"]+)"/)?.[1];
    });
    return this;
  }

  // All that it has printed since it last started.
  get log() {
    return this.program.stdout + this.program.stderr;
  }

  stop(signal = 'SIGTERM') {
    this.program?.child.kill(signal);
    return this.program?.ended;
  }
}
