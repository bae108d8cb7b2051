// Preloaded into a server by clockAt(), for the rules that depend on the time of day.
import { mock } from 'node:test';

mock.timers.enable({ apis: ['Date'], now: new Date(process.env.FIXED_TIME) });
