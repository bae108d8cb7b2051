import * as z from 'zod';
import { MAX_CONSOLE_SEARCH_LENGTH, MAX_REASON_LENGTH } from '../limits.js';
import { emailStartSchema, loginSchema, resetSchema } from './accounts.js';
import { codeField, idField, lineField, paragraphField } from './fields.js';

export const operatorEmailSchema = emailStartSchema.pick({ email: true });
export const operatorPasswordSchema = resetSchema.omit({ role: true });
export const operatorLoginSchema = loginSchema.omit({ role: true });
export const operatorSignInSchema = operatorLoginSchema.extend({ code: codeField });

// Why an operator made a change.
export const reasonSchema = z.object({ reason: paragraphField({ max: MAX_REASON_LENGTH }) });

export const consoleSearchField = lineField({ max: MAX_CONSOLE_SEARCH_LENGTH });

export const activityFilterSchema = z.object({
  subjectId: idField.optional(),
  actorName: consoleSearchField.optional(),
  show: z.enum(['all', 'changes']).default('all'),
});
