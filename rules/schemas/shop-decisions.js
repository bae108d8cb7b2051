import * as z from 'zod';
import { optionalReasonSchema, reasonSchema, regionFilterSchema } from './operators.js';

export const SHOP_LISTS = ['toCheck', 'sentBack', 'approved', 'suspended', 'closed'];

export const shopFilterSchema = regionFilterSchema
  .pick({ q: true })
  .extend({ state: z.enum(SHOP_LISTS).default('toCheck') });

// The `version` of the shop that the operator was looking at.
const seen = { version: z.string('required').min(1, 'required') };

export const approvalSchema = optionalReasonSchema.extend(seen);
export const sendBackSchema = reasonSchema.extend(seen);
