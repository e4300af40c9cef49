/** Records by id, as the store keeps them. */
export type ById<Value> = Readonly<Record<string, Value | undefined>>;

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

export const mean = (values: readonly number[]): number => (values.length === 0 ? 0 : sum(values) / values.length);

export const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

/** By code unit, so that every device agrees whatever its locale. */
export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** A stable sort, lowest rank first. Each later number of a rank breaks ties of the one before. */
export function rankedBy<Item>(items: readonly Item[], rankOf: (item: Item) => readonly number[]): Item[] {
  return items
    .map((item, place) => ({ item, place, rank: rankOf(item) }))
    .sort((a, b) => {
      let index = 0;
      while (index < a.rank.length && a.rank[index] === b.rank[index]) index += 1;
      return (a.rank[index] ?? a.place) - (b.rank[index] ?? b.place);
    })
    .map(({ item }) => item);
}

export function duplicatesIn(values: readonly string[]): string[] {
  const met = new Set<string>();
  return [...new Set(values.filter((value) => met.size === met.add(value).size))];
}
