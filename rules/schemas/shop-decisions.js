import * as z from 'zod';
import { optionalText } from './fields.js';
import { consoleSearchField, optionalReasonSchema, reasonSchema } from './operators.js';

export const SHOP_LISTS = ['toCheck', 'sentBack', 'approved', 'suspended', 'closed'];

export const shopFilterSchema = z.object({
  state: z.enum(SHOP_LISTS).default('toCheck'),
  q: optionalText(consoleSearchField),
});

// The `version` of the shop that the operator was looking at.
const seen = { version: z.string('required').min(1, 'required') };

export const approvalSchema = optionalReasonSchema.extend(seen);
export const sendBackSchema = reasonSchema.extend(seen);
