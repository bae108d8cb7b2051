// toFixed() alone would give 4.3 for 87/20, because 4.35 is stored as 4.3499…
export function formatRating(average) {
  return (Math.round(average * 10) / 10).toFixed(1);
}
