export function groupBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

/** The fields that are given and pass the test. */
export const fieldsWhere = <Fields extends object>(
  fields: Fields,
  test: (field: keyof Fields) => boolean = () => true,
) =>
  Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => value !== undefined && test(field as keyof Fields)),
  ) as Partial<Fields>;

/** Orders by code point, the same on every computer. */
export const sortedBy = <Item>(items: Item[], keyOf: (item: Item) => string) =>
  items.toSorted((a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b)));
