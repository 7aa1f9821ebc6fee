/** Cuts a list wherever an item does not belong with the one before it. */
export function groupNeighbours<Item>(
  items: Item[],
  belongTogether: (previous: Item, item: Item, group: Item[]) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const group = groups[groups.length - 1];
    if (group && belongTogether(lastOf(group), item, group)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

/** For lists that are never empty. */
export function lastOf<Item>(items: Item[]): Item {
  return items[items.length - 1];
}

export class Tally<Key> {
  private readonly counts = new Map<Key, number>();

  add(key: Key, amount = 1): void {
    this.counts.set(key, this.count(key) + amount);
  }

  count(key: Key): number {
    return this.counts.get(key) ?? 0;
  }

  commonest(): Key | undefined {
    let best: Key | undefined;
    this.counts.forEach((count, key) => {
      if (best === undefined || count > this.count(best)) best = key;
    });
    return best;
  }
}

/** The value that most of the characters have, in a list that is not empty. */
export function prevailing<Item extends { text: string }, Value>(
  items: Item[],
  valueOf: (item: Item) => Value,
): Value {
  const tally = new Tally<Value>();
  for (const item of items) tally.add(valueOf(item), item.text.length);
  return tally.commonest() ?? valueOf(items[0]);
}

/** The size of the middle character. Unlike the commonest size, it is steady in an OCR layer. */
export function medianSize(items: { text: string; size: number }[]): number {
  let remaining = items.reduce((sum, item) => sum + item.text.length, 0) / 2;
  for (const item of [...items].sort((one, other) => other.size - one.size)) {
    remaining -= item.text.length;
    if (remaining <= 0) return item.size;
  }
  return 0;
}
