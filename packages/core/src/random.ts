/** Gives numbers from 0 up to but not including 1, like `Math.random`. */
export type Random = () => number;

/** The same seed gives the same numbers on every platform. Not for secrets. */
export function seededRandom(seed: string | number): Random {
  let state = 0;
  for (const character of String(seed)) state = scramble(state + character.charCodeAt(0));
  return () => {
    state = (state + 0x9e3779b9) | 0;
    return (scramble(state) >>> 0) / 2 ** 32;
  };
}

function scramble(value: number): number {
  const once = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return twice ^ (twice >>> 16);
}

/** Both ends included. */
export const randomInteger = (random: Random, low: number, high: number): number =>
  low + Math.floor(random() * (high - low + 1));

export function shuffled<Item>(items: readonly Item[], random: Random): Item[] {
  const mixed = [...items];
  for (let place = mixed.length - 1; place > 0; place--) {
    const other = randomInteger(random, 0, place);
    [mixed[place], mixed[other]] = [mixed[other] as Item, mixed[place] as Item];
  }
  return mixed;
}

/** The order of a question's options, items or steps in one run. It survives a restart and a change of language. */
export const displayOrder = <Item>(items: readonly Item[], runId: string, questionId: string): Item[] =>
  shuffled(items, seededRandom(`${runId}/${questionId}`));
