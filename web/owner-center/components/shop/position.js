import { latitudeField, longitudeField } from '@hanip/rules';
import * as z from 'zod';

const BRACKETS = /^[([{]\s*|\s*[)\]}]$/g;
const DECIMAL_PAIR = /^([+-]?\d+(?:\.\d+)?)(?:\s*,\s*|\s+)([+-]?\d+(?:\.\d+)?)$/;
// Map sites put direction marks and zero-width spaces in the text that is copied from them.
const INVISIBLE = /\p{Cf}/gu;

const point = z.object({ lat: latitudeField, lng: longitudeField });

function isOnEarth(lat, lng) {
  return point.safeParse({ lat, lng }).success;
}

function refuse(context, message) {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

function readPosition(text, context) {
  const pair = text.replace(BRACKETS, '').match(DECIMAL_PAIR);
  if (!pair) return refuse(context, 'invalidPosition');

  const lat = Number(pair[1]);
  const lng = Number(pair[2]);
  if (isOnEarth(lat, lng)) return { lat, lng };

  // Every longitude in Korea is over 90, so a swapped pair can't pass for a real one.
  return refuse(context, isOnEarth(lng, lat) ? 'swappedPosition' : 'invalidPosition');
}

// Reads "37.5563, 126.9236", with a comma, spaces or brackets, as { lat, lng }.
export const typedPosition = z
  .string()
  .overwrite((typed) => typed.normalize('NFKC').replace(INVISIBLE, '').trim())
  .min(1, 'positionRequired')
  .transform(readPosition);

// Never rounded: the server takes any change in a position for a move.
export function formatPosition({ lat, lng }) {
  return `${lat}, ${lng}`;
}

export function needsApprovalAgain(shop, position) {
  return shop?.status === 'approved' && formatPosition(position) !== formatPosition(shop);
}
