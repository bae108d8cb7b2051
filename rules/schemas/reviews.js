import * as z from 'zod';
import {
  MAX_REASON_LENGTH,
  MAX_REVIEW_LENGTH,
  MAX_REVIEW_PHOTOS,
  MAX_STARS,
  MIN_REVIEW_LENGTH,
} from '../limits.js';
import { idField, optionalText, paragraphField, photoKeysField } from './fields.js';

export const REPORT_REASONS = ['spam', 'offensive', 'false'];
export const OWNER_REPORT_REASONS = [...REPORT_REASONS, 'rights'];

const photoKeys = photoKeysField(MAX_REVIEW_PHOTOS);

export const reviewFormSchema = z.object({
  stars: z.int('starsRequired').min(1).max(MAX_STARS),
  text: paragraphField({ min: MIN_REVIEW_LENGTH, max: MAX_REVIEW_LENGTH }),
});

export const newReviewSchema = reviewFormSchema.extend({
  visitId: idField,
  photoKeys: photoKeys.default([]),
});

export const reviewChangesSchema = reviewFormSchema.extend({ photoKeys }).partial();

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'required'),
  hideAuthor: z.boolean().default(false),
});

export const ownerReportSchema = z.object({
  reason: z.enum(OWNER_REPORT_REASONS, 'required'),
  note: optionalText(paragraphField({ max: MAX_REASON_LENGTH })),
});

export const replySchema = z.object({ text: paragraphField({ max: MAX_REVIEW_LENGTH }) });
