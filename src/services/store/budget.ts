/** Given items in the order that they deserve a place, returns those that no longer fit in `budget`. */
export function pastBudget<Item>(items: Item[], sizeOf: (item: Item) => number, budget: number): Item[] {
  let used = 0;
  return items.filter((item) => (used += sizeOf(item)) > budget);
}
