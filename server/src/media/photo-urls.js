export function photoUrl(key) {
  return key ? `/media/${key}` : null;
}

export function thumbUrl(key) {
  return key ? `/media/${key}/thumb` : null;
}
