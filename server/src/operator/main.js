import { exitWith } from '../common/errors.js';
import { program } from './program.js';

await program.parseAsync().catch(exitWith);
