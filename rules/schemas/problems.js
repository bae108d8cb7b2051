import * as z from 'zod';
import { MAX_PROBLEM_LENGTH } from '../limits.js';
import { idField, optionalText, paragraphField } from './fields.js';

export const PROBLEM_KINDS = ['notReceived', 'purchaseDemanded', 'closed', 'wrongDetails', 'other'];

const textField = paragraphField({ max: MAX_PROBLEM_LENGTH });

export const problemFormSchema = z.object({
  kind: z.enum(PROBLEM_KINDS, 'required'),
  text: optionalText(textField).nullable(),
});

export const newProblemSchema = problemFormSchema.extend({
  shopId: idField,
  visitId: idField.nullish(),
});

export const problemAnswerSchema = z.object({ answer: textField });

export const problemFilterSchema = z.object({
  state: z.enum(['all', 'open', 'answered']).default('all'),
  shopId: idField.optional(),
});
