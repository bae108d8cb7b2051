import * as z from 'zod';
import { CATEGORIES } from '../categories.js';
import { MAX_MAP_SHOPS, MAX_SEARCH_LENGTH } from '../limits.js';
import { blankOr, latitudeField, lineField, longitudeField } from './fields.js';

// Not z.coerce, which reads an empty string as 0.
const numberInText = z.string().trim().min(1, 'required').transform(Number);
// Rounded, because a number as small as 5e-324 underflows in PostgreSQL's geometry.
const degrees = numberInText.transform((number) => Number(number.toFixed(20)));
const latitude = degrees.pipe(latitudeField);
const longitude = degrees.pipe(longitudeField);

const bbox = z
  .string('required')
  .transform((text) => text.split(','))
  .pipe(z.tuple([longitude, latitude, longitude, latitude], 'Expected west,south,east,north'))
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(
    (box) => box.west <= box.east && box.south <= box.north,
    'Expected west,south,east,north',
  );

export const mapWatchSchema = z.object({ bbox });

export const mapQuerySchema = z.object({
  bbox,
  limit: numberInText
    .pipe(z.int().positive())
    .transform((limit) => Math.min(limit, MAX_MAP_SHOPS))
    .default(MAX_MAP_SHOPS),
  category: z
    .enum(['', ...CATEGORIES])
    .optional()
    .transform((category) => category || null),
});

export const regionCheckSchema = z.object({ lat: latitude, lng: longitude });

export const upcomingQuerySchema = regionCheckSchema;
export const searchQuerySchema = upcomingQuerySchema.extend({
  q: blankOr(lineField({ max: MAX_SEARCH_LENGTH })).optional(),
});
