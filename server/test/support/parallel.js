export function inParallel(count, act) {
  return Promise.all(Array.from({ length: count }, (_, index) => act(index)));
}

export async function inTurn(count, act) {
  const results = [];
  for (let index = 0; index < count; index += 1) results.push(await act(index));
  return results;
}

// Such as { 201: 1, 409: 49 }.
export function countStatuses(replies) {
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
