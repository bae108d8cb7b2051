import * as z from 'zod';
import { idField, lineField } from './fields.js';

// The app creates this Android channel, and the server addresses its alerts to it.
export const ALERT_CHANNEL_ID = 'offers';

export const bookmarkSchema = z.object({ shopId: idField });

export const pushTokenSchema = z.object({
  token: lineField({ max: 512 }),
  platform: z.enum(['ios', 'android']),
});
