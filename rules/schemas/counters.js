import * as z from 'zod';
import { nameField } from './fields.js';

export const newCounterSchema = z.object({ name: nameField });
export const pairingSchema = z.object({ pairingCode: z.string('required').trim() });
