import { findRefusal, verificationSchema, visitStatus } from '@hanip/rules';
import { Router } from 'express';
import { pageOf, qrOf, visitsOf } from '../queries.js';
import { findById, parse, refuse } from '../refusals.js';
import { visitReply } from '../replies.js';

const REFUSAL_STATUSES = { WRONG_SHOP: 422, SESSION_ENDED: 409, TOO_FAR: 422, COOLDOWN: 409 };

export function visitRoutes(records) {
  const router = Router();

  router.post('/visits', ({ user, body }, response) => {
    const attempt = parse(verificationSchema, body);
    records.addLocationUse(user, 'verification');
    const shop = findById(records.shops, attempt.shopId);
    const { offer } = shop;
    const lastVisit = visitsOf(records, user).find((visit) => visit.shop === shop);
    const refusal = findRefusal(attempt, { shop, qr: qrOf(shop), offer, lastVisit });
    if (refusal) refuse(REFUSAL_STATUSES[refusal.code], refusal.code, refusal.details);

    if (offer.remaining !== null) offer.remaining -= 1;
    if (offer.remaining === 0) records.endOffer(shop);
    response.status(201).json(visitReply(records, records.addVisit(user, shop)));
  });

  router.get('/visits', ({ user, query }, response) => {
    const visits = visitsOf(records, user).map((visit) => visitReply(records, visit));
    response.json(pageOf(visits, query.cursor));
  });

  router.get('/visits/summary', ({ user }, response) => {
    const visits = visitsOf(records, user);
    const redeemed = visits.filter((visit) => visit.status === 'redeemed');
    response.json({
      items: redeemed.length,
      shops: new Set(redeemed.map((visit) => visit.shop)).size,
      valueKrw: redeemed.reduce((total, visit) => total + visit.priceKrw, 0),
      openRewards: visits.filter((visit) => visitStatus(visit) === 'verified').length,
    });
  });

  router.get('/visits/:id', ({ user, params }, response) => {
    response.json(visitReply(records, findById(visitsOf(records, user), params.id)));
  });

  router.patch('/visits/:id/redeem', ({ user, params }, response) => {
    const visit = findById(visitsOf(records, user), params.id);
    if (visitStatus(visit) === 'expired') refuse(409, 'VISIT_EXPIRED');
    visit.status = 'redeemed';
    visit.redeemedAt ??= new Date();
    visit.redeemedBy ??= 'customer';
    response.json(visitReply(records, visit));
  });

  return router;
}
