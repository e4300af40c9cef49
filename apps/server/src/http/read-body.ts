import { type Type, type } from 'arktype';
import type { Context } from 'hono';
import { Refusal } from './refusal.ts';

/** A fault names the field and what it should be, never the value that was sent. */
export async function readBody<Body>(context: Context, schema: Type<Body>): Promise<Body> {
  const data: unknown = await context.req.json().catch(() => {
    throw new Refusal('bad_request', 'The body is not JSON.');
  });
  const result = schema(data);
  if (!(result instanceof type.errors)) return data as Body;
  throw new Refusal(
    'bad_request',
    [...result].map(({ propString, expected }) => `${propString || 'The body'} must be ${expected}.`).join(' '),
  );
}
