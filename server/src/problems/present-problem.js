import { visitStatus } from '@hanip/rules';

// A report as its customer sees it, which is also a row of the console's list.
export function presentProblem(problem) {
  const { id, shopId, shop, visitId, kind, text, answer, createdAt, answeredAt } = problem;
  return { id, shopId, shopName: shop.name, visitId, kind, text, answer, createdAt, answeredAt };
}

// A customer who has deleted their account is null.
export function presentProblemDetail({ user, visit, ...problem }) {
  return {
    ...presentProblem(problem),
    customer: user && { id: user.id, displayName: user.displayName },
    visit: visit && presentReportedVisit(visit),
  };
}

function presentReportedVisit(visit) {
  const { serviceItemName, priceKrw, code, verifiedAt, redeemedAt, redeemedBy } = visit;
  const status = visitStatus(visit);
  return { serviceItemName, priceKrw, code, status, verifiedAt, redeemedAt, redeemedBy };
}
