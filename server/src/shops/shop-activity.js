// An entry of Activity about a shop. `rest` is its reason or its details.
export function entryAbout({ id, name }, action, rest) {
  return { action: `shop.${action}`, subjectId: id, subjectName: name, ...rest };
}
