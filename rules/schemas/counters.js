import * as z from 'zod';
import { idField, nameField } from './fields.js';

export const newCounterSchema = z.object({ name: nameField, requestId: idField.optional() });
export const pairingSchema = z.object({ pairingCode: z.string('required').trim() });
