/**
 * Gives a list's rows their keys. A row that stays keeps its key and a new row takes that of one
 * that went, so another month or search fills the views on screen instead of making new ones.
 */
export function createKeyRecycler() {
  let held = new Map<string, string>();
  let made = 0;
  return (ids: readonly string[]): ReadonlyMap<string, string> => {
    const staying = new Set(ids);
    const freed = [...held].flatMap(([id, key]) => (staying.has(id) ? [] : key)).reverse();
    held = new Map(ids.map((id) => [id, held.get(id) ?? freed.pop() ?? String(made++)]));
    return held;
  };
}
