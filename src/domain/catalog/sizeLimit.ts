/** Keeps, in order, each of `items` that still fits within `maxJsonLength` characters of JSON. */
export function limitJsonLength<Item>(items: readonly Item[], maxJsonLength: number): Item[] {
  const selectedItems: Item[] = [];
  let remainingLength = maxJsonLength;
  for (const item of items) {
    const itemLength = JSON.stringify(item).length;
    if (itemLength > remainingLength) continue;
    selectedItems.push(item);
    remainingLength -= itemLength;
  }
  return selectedItems;
}
