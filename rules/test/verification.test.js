import { describe, expect, test } from 'vitest';
import { findRefusal, formatQrPayload, shopIdInQrPayload } from '../index.js';

const NOON = new Date('2027-03-01T12:00:00Z');
const METRES_PER_DEGREE = 111_195.08;
const SHOP = { lat: 37.5563, lng: 126.9236 };

// A good attempt, at the shop and during its offer, but for the changes.
function refusalOf({ metresAway = 0, offer, lastVisit, ...changes } = {}) {
  const attempt = {
    qrPayload: 'svc:shop-1:secret',
    lat: SHOP.lat + metresAway / METRES_PER_DEGREE,
    lng: SHOP.lng,
    accuracy: 10,
    ...changes,
  };
  const facts = {
    shop: SHOP,
    qr: { shopId: 'shop-1', secret: 'secret' },
    offer: offer === undefined ? { status: 'active', endsAt: '2027-03-01T13:00:00Z' } : offer,
    lastVisit,
  };
  const refusal = findRefusal(attempt, facts, NOON);
  return refusal && { code: refusal.code, ...refusal.details };
}

function visitAt(verifiedAt) {
  return { id: 'visit-1', status: 'verified', verifiedAt };
}

test('a QR payload is svc:<shopId>:<secret>', () => {
  expect(formatQrPayload({ shopId: 'shop-1', secret: 'secret' })).toBe('svc:shop-1:secret');
});

describe('the shop in a QR payload', () => {
  const shopId = '0b0e7a52-3c1d-4f6e-9a8b-5d4c3b2a1f00';

  test("is read from one of Hanip's", () => {
    expect(shopIdInQrPayload(`svc:${shopId}:secret`)).toBe(shopId);
  });

  test.each(['', 'WIFI:T:nopass;S:Guests;;', `web:${shopId}:secret`, `svc:${shopId}`, 'svc:a:b'])(
    'is null for "%s"',
    (qrPayload) => {
      expect(shopIdInQrPayload(qrPayload)).toBeNull();
    },
  );
});

describe('accepts', () => {
  test.each([
    ['a customer at the shop', {}],
    ['a millimetre short of 100 m', { metresAway: 99.999 }],
    ['an accuracy of exactly 100 m', { accuracy: 100 }],
    [
      "the offer's last millisecond",
      { offer: { status: 'active', endsAt: '2027-03-01T12:00:00.001Z' } },
    ],
    ['exactly 6 hours after the last visit', { lastVisit: visitAt('2027-03-01T06:00:00Z') }],
  ])('%s', (_, changes) => {
    expect(refusalOf(changes)).toBeNull();
  });
});

describe('refuses', () => {
  test.each([
    ["another shop's code", 'svc:shop-2:secret'],
    ['the wrong secret', 'svc:shop-1:other'],
    ['a code with no secret', 'svc:shop-1:'],
    ['any other QR code', 'https://example.com/menu'],
  ])('%s as the wrong shop', (_, qrPayload) => {
    expect(refusalOf({ qrPayload }).code).toBe('WRONG_SHOP');
  });

  test.each([
    ['no offer', null],
    ['an offer ended early', { status: 'ended', endsAt: '2027-03-01T13:00:00Z' }],
    ['an offer exactly at its end', { status: 'active', endsAt: '2027-03-01T12:00:00Z' }],
  ])('%s as ended', (_, offer) => {
    expect(refusalOf({ offer }).code).toBe('SESSION_ENDED');
  });

  test.each([
    [0, '2027-03-01T13:00:00Z', true],
    [0, '2027-03-01T12:00:00Z', false],
    [3, '2027-03-01T13:00:00Z', false],
  ])('an ended offer with %i left until %s, with soldOut: %s', (remaining, endsAt, soldOut) => {
    expect(refusalOf({ offer: { status: 'ended', remaining, endsAt } }).soldOut).toBe(soldOut);
  });

  test('a millimetre past 100 m as too far', () => {
    expect(refusalOf({ metresAway: 100.001 })).toMatchObject({
      code: 'TOO_FAR',
      weakSignal: false,
    });
  });

  test.each([100.001, null])('an accuracy of %s as a weak signal', (accuracy) => {
    expect(refusalOf({ accuracy })).toMatchObject({ code: 'TOO_FAR', weakSignal: true });
  });

  test.each([
    [349, true],
    [351, false],
    [500, false],
  ])('%i m away with an accuracy of 250, where weakSignal is %s', (metresAway, weakSignal) => {
    expect(refusalOf({ metresAway, accuracy: 250 })).toMatchObject({ code: 'TOO_FAR', weakSignal });
  });

  test.each([
    ['2027-03-01T10:00:00.000Z', 14_400],
    ['2027-03-01T06:00:00.001Z', 1],
  ])('at noon after a visit at %s, with %i s left', (verifiedAt, remainingSeconds) => {
    const refusal = refusalOf({ lastVisit: visitAt(verifiedAt) });

    expect(refusal).toMatchObject({ code: 'COOLDOWN', remainingSeconds });
  });
});

describe('an hour after a visit', () => {
  const lastVisit = visitAt('2027-03-01T11:00:00Z');
  const attempts = [
    ['WRONG_SHOP', { qrPayload: '', offer: null, metresAway: 500, lastVisit }],
    ['SESSION_ENDED', { offer: null, metresAway: 500, lastVisit }],
    ['TOO_FAR', { metresAway: 500, lastVisit }],
    ['COOLDOWN', { lastVisit }],
  ];

  test.each(attempts)('%s comes before the later reasons', (code, changes) => {
    expect(refusalOf(changes).code).toBe(code);
  });

  test.each(attempts)('%s names the open visit', (_, changes) => {
    expect(refusalOf(changes).openVisitId).toBe('visit-1');
  });
});
