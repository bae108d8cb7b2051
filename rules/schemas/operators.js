import * as z from 'zod';
import { MAX_CONSOLE_SEARCH_LENGTH, MAX_NAME_PROPERTIES, MAX_REASON_LENGTH } from '../limits.js';
import { emailStartSchema, loginSchema, resetSchema } from './accounts.js';
import { codeField, idField, lineField, paragraphField } from './fields.js';

// Blank text counts as left out.
function optionalText(field) {
  const isBlank = (typed) => typeof typed === 'string' && typed.trim() === '';
  return z.preprocess((typed) => (isBlank(typed) ? undefined : typed), field.optional()).optional();
}

export const operatorEmailSchema = emailStartSchema.pick({ email: true });
export const operatorPasswordSchema = resetSchema.omit({ role: true });
export const operatorLoginSchema = loginSchema.omit({ role: true });
export const operatorSignInSchema = operatorLoginSchema.extend({ code: codeField });

// Why an operator made a change.
export const reasonSchema = z.object({ reason: paragraphField({ max: MAX_REASON_LENGTH }) });
export const optionalReasonSchema = z.object({ reason: optionalText(reasonSchema.shape.reason) });

export const consoleSearchField = lineField({ max: MAX_CONSOLE_SEARCH_LENGTH });

export const activityFilterSchema = z.object({
  subjectId: idField.optional(),
  actorName: consoleSearchField.optional(),
  show: z.enum(['all', 'changes']).default('all'),
});

export const accountFilterSchema = z.object({
  show: z.enum(['customer', 'owner', 'banned']).default('customer'),
  q: optionalText(consoleSearchField),
});

export const regionFilterSchema = z.object({
  state: z.enum(['all', 'open', 'closed']).default('all'),
  q: optionalText(consoleSearchField),
  cursor: optionalText(lineField({ max: Infinity })),
});

export const regionImportSchema = optionalReasonSchema.extend({
  nameProperties: z.array(z.string(), 'required').min(1, 'required').max(MAX_NAME_PROPERTIES),
});
