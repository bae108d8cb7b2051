import * as z from 'zod';
import { MAX_CONSOLE_SEARCH_LENGTH, MAX_NAME_PROPERTIES, MAX_REASON_LENGTH } from '../limits.js';
import { emailField, loginSchema, resetSchema } from './accounts.js';
import { codeField, idField, lineField, optionalText, paragraphField } from './fields.js';

export const operatorEmailSchema = z.object({ email: emailField });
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

export const reviewFilterSchema = z.object({
  state: z.enum(['reported', 'hidden']).default('reported'),
  shopId: idField.optional(),
  q: optionalText(consoleSearchField),
});

// `version` is that of the review as the operator saw it. Taking anything down needs a reason.
export const reviewDecisionSchema = optionalReasonSchema.extend({ version: z.hash('sha256') });
export const reviewRestrictionSchema = reviewDecisionSchema.extend(reasonSchema.shape);
