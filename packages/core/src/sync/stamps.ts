/** An instant in epoch milliseconds, as records hold it. */
export const toStamp = (time: number): string => new Date(time).toISOString();

/** A missing or unreadable stamp is older than any other. */
export function stampTime(stamp: string | null | undefined): number {
  const time = Date.parse(stamp ?? '');
  return Number.isNaN(time) ? Number.MIN_SAFE_INTEGER : time;
}

/** Stamps a change later than the one it replaces, even when the clock has gone back. */
export const stampAfter = (now: number, previous: string | undefined): string =>
  toStamp(Math.max(now, stampTime(previous) + 1));

/** Keeps a clock that runs ahead from winning every later merge. */
export const capStamp = (stamp: string, now: number): string => (stampTime(stamp) > now ? toStamp(now) : stamp);
