import { DAY_MS, MAX_PROBLEMS_PER_DAY, newProblemSchema, SECOND_MS } from '@hanip/rules';
import { Router } from 'express';
import { pageOf, visitsOf } from '../queries.js';
import { findById, notFound, parse, refuse } from '../refusals.js';

export function helpRoutes(records) {
  const router = Router();

  function create(user, shop, report) {
    const recent = user.problems.filter(({ createdAt }) => Date.now() - createdAt < DAY_MS);
    const repeated = recent.find((earlier) =>
      Object.keys(report).every((field) => earlier[field] === report[field]),
    );
    if (repeated) return repeated;
    if (recent.length >= MAX_PROBLEMS_PER_DAY) {
      const retryAfterSeconds = DAY_MS / SECOND_MS;
      refuse(429, 'RATE_LIMITED', { retryAfterSeconds, reason: 'dailyProblems' });
    }
    return records.addProblem(user, shop, report);
  }

  router.get('/contact', (_request, response) => response.json(records.contact));

  router.post('/problems', ({ user, body }, response) => {
    const { shopId, visitId = null, kind, text = null } = parse(newProblemSchema, body);
    const shop = findById(records.shops, shopId);
    if (visitId && findById(visitsOf(records, user), visitId).shop !== shop) notFound();
    response.status(201).json(create(user, shop, { shopId, visitId, kind, text }));
  });

  router.get('/problems', ({ user, query }, response) => {
    response.json(pageOf(user.problems, query.cursor));
  });

  return router;
}
