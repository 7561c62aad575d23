export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item, index: number) => number,
): number {
  return items.reduce((total, item, index) => total + getValue(item, index), 0);
}

/** Marks have two decimals, so rounding the sum removes the floating-point error. */
export function sumMarks<Item>(
  items: readonly Item[],
  getMarks: (item: Item, index: number) => number,
): number {
  return Math.round(sumBy(items, getMarks) * 100) / 100;
}

export function calculateAccuracy({
  correct,
  wrong,
}: {
  correct: number;
  wrong: number;
}): number {
  return correct === 0 ? 0 : (correct * 100) / (correct + wrong);
}

/** Groups are in order of first appearance. An item whose key is null is left out. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key | null,
): [Key, [Item, ...Item[]]][] {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === null) {
      continue;
    }
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return [...groups];
}
