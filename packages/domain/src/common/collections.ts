/** `Map.groupBy`, which Node 20 and Hermes lack. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) groupOf(groups, keyOf(item)).push(item);
  return groups;
}

/** The group itself, made if missing, so that what is pushed to it stays. */
export function groupOf<Item, Key>(groups: Map<Key, Item[]>, key: Key): Item[] {
  return remember(groups, key, () => []);
}

export function byId<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** The value at `key`, made and kept if it is missing. */
export function remember<Key, Value>(values: Map<Key, Value>, key: Key, make: () => Value): Value {
  if (!values.has(key)) values.set(key, make());
  return values.get(key) as Value;
}

/** Splits long work into pieces, each short enough not to hold up a booking. */
export function chunks<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, i) => items.slice(i * size, (i + 1) * size));
}
