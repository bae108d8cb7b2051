// Applies one device's edit of a list of photos, from `known` to `wanted`, to the `current` list,
// which another device may have changed since. What either added stays, and what either removed goes.
export function mergePhotoKeys({ known, wanted, current }) {
  const kept = known.filter((key) => wanted.includes(key));
  const isReordered = kept.some((key, index) => key !== wanted[index]);
  const all = new Set(isReordered ? [...wanted, ...current] : [...current, ...wanted]);

  const removed = known.filter((key) => !wanted.includes(key) || !current.includes(key));
  return [...all].filter((key) => !removed.includes(key));
}
