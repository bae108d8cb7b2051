// Preloaded into a server by clockAt(), for the rules that depend on the time of day.
import { mock } from 'node:test';

mock.timers.enable({ apis: ['Date'], now: new Date(process.env.FIXED_TIME) });

// Server.moveClockTo() writes a time here, and waits for the answer.
process.stdin.setEncoding('utf8').on('data', (time) => {
  mock.timers.setTime(Date.parse(time));
  console.log('The clock has moved.');
});
process.stdin.unref();
