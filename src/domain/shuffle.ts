/** FNV-1a followed by MurmurHash3's finalizer, so that similar texts get unrelated hashes. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/** Returns a permutation of `items` that depends only on `seed` and the number of items. */
export function shuffleItems<Item>(items: readonly Item[], seed: string): Item[] {
  return items
    .map((item, index) => ({ item, sortKey: hashText(`${index}:${seed}`) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Returns up to `count` distinct members of `items`, without the cost of shuffling them all. */
export function sampleItems<Item>(items: readonly Item[], count: number, seed: string): Item[] {
  const remainingItems = [...items];
  const sample: Item[] = [];
  while (sample.length < count && remainingItems.length > 0) {
    const index = hashText(`${sample.length}:${seed}`) % remainingItems.length;
    sample.push(...remainingItems.splice(index, 1));
  }
  return sample;
}
