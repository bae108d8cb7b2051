import * as z from 'zod';
import { idField, latitudeField, longitudeField } from './fields.js';

export const verificationSchema = z.object({
  shopId: idField,
  // Any text: a customer may point the camera at any code, and is then told it is the wrong one.
  qrPayload: z.string().trim(),
  lat: latitudeField,
  lng: longitudeField,
  accuracy: z.number().nonnegative().nullable(),
});
