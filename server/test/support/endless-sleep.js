// Preloaded into a server so that no sleep() ends, and its job queues are never polled again.
import { syncBuiltinESMExports } from 'node:module';
import timers from 'node:timers/promises';

timers.setTimeout = () => new Promise(() => {});
syncBuiltinESMExports();
