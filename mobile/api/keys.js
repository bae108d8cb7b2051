// Query and mutation keys. Invalidating one also reaches every key that starts with it.
export const keys = {
  me: ['me'],
  pushToken: ['pushToken'],
  locationUses: ['locationUses'],
  lastMap: ['lastMap'],
  areas: ['areas'],
  area: (bbox, category) => ['areas', bbox, category],
  regionChecks: ['regionChecks'],
  regionCheck: (point) => ['regionChecks', point],
  searches: ['searches'],
  search: (point, text) => ['searches', point, text],
  upcoming: ['upcoming'],
  upcomingAround: (point) => ['upcoming', point],
  shops: ['shops'],
  shop: (shopId) => ['shops', shopId],
  reviews: ['reviews'],
  shopReviews: (shopId) => ['reviews', shopId],
  ownReview: (visitId) => ['ownReview', visitId],
  hiddenAuthors: ['hiddenAuthors'],
  problems: ['problems'],
  contact: ['contact'],
  bookmarks: ['bookmarks'],
  visits: ['visits'],
  history: ['visits', 'history'],
  visitSummary: ['visits', 'summary'],
  visit: (visitId) => ['visits', visitId],
};

// What must be fetched again after each kind of change.
export const affectedBy = {
  offers: [keys.areas, keys.regionChecks, keys.shops, keys.bookmarks, keys.searches, keys.upcoming],
  visits: [keys.visits, keys.shops],
  reviews: [keys.reviews, keys.shops, keys.visits, keys.areas],
};

export function refresh(queryClient, queryKeys) {
  queryKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
}
