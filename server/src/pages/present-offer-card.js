import { DAY_MS, timeAfter } from '@hanip/rules';
import { thumbUrl } from '../media/photo-urls.js';

export function presentActiveOffer(texts, offer) {
  return {
    label: texts.offer.now,
    itemName: offer.serviceItemName,
    photoUrl: thumbUrl(offer.itemPhotoKey),
    price: offer.priceKrw > 0 && texts.won(offer.priceKrw),
    when: texts.offer.until(wordEnd(texts, offer.endsAt, new Date())),
    remaining: offer.remaining !== null && texts.offer.left(offer.remaining),
  };
}

export function presentNextRun(texts, { item, startsAt, endsAt }) {
  return {
    label: texts.offer.next,
    itemName: item.name,
    photoUrl: thumbUrl(item.photoKey),
    price: item.priceKrw > 0 && texts.won(item.priceKrw),
    when: texts.offer.between({
      day: wordDay(texts, startsAt),
      start: texts.time(startsAt),
      end: wordEnd(texts, endsAt, startsAt),
    }),
  };
}

function wordDay(texts, time) {
  const date = texts.date(time);
  if (date === texts.date(new Date())) return texts.today;
  if (date === texts.date(timeAfter(new Date(), DAY_MS))) return texts.tomorrow;
  return date;
}

function wordEnd(texts, endsAt, from) {
  const time = texts.time(endsAt);
  return texts.date(endsAt) === texts.date(from) ? time : texts.nextDay(time);
}
