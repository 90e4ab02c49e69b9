/** Rows on screen keep their place, even when they stop matching; new matches join at the end. */
export function extendOrder(shown: string[], matching: string[]) {
  const known = new Set(shown);
  const added = matching.filter((id) => !known.has(id));
  return added.length > 0 ? [...shown, ...added] : shown;
}
