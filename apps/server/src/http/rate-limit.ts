import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from './refusal.ts';

/** Gives a function that counts a try for a key, and refuses those past `points` in `minutes`. */
export function rateLimit(points: number, minutes: number) {
  const limiter = new RateLimiterMemory({ points, duration: minutes * 60 });
  return (key: string) =>
    limiter.consume(key).catch(() => {
      throw new Refusal('rate_limited', 'Too many tries. Wait a few minutes.');
    });
}
