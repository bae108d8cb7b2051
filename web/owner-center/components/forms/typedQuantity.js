import { newOfferSchema } from '@hanip/rules';
import * as z from 'zod';

// 10, 1,000 or 10개.
const TYPED_QUANTITY = /^(\d+|\d{1,3}(?:,\d{3})+) ?개?$/;

// Nothing typed means no limit. Text that can't be read is left for the schema to refuse.
function readQuantity(typed) {
  const text = typed.normalize('NFKC').trim();
  if (text === '') return null;
  const amount = text.match(TYPED_QUANTITY)?.[1];
  return amount ? Number(amount.replaceAll(',', '')) : text;
}

export default z.preprocess(readQuantity, newOfferSchema.shape.quantity);
