import { createHmac, hash, randomBytes } from 'node:crypto';
import { SignJWT, jwtVerify } from 'jose';
import type { Database } from '../db/open-database.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';

const ACCESS_SECONDS = 15 * 60;
export const SESSION_SECONDS = 180 * 24 * 60 * 60;

const unauthorized = () => new Refusal('unauthorized', 'The token is missing, forged or expired.');
const hashOf = (token: string) => hash('sha256', token);

export async function loadSigningKey(db: Database): Promise<Uint8Array> {
  await db
    .insertInto('secrets')
    .values({ name: 'signing', value: randomBytes(32).toString('hex') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'signing')
    .executeTakeFirstOrThrow();
  return Buffer.from(process.env.JWT_SECRET || value);
}

async function withAccessToken({ signingKey, now }: Services, userId: string, refreshToken: string) {
  const token = new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(Math.floor(now() / 1000) + ACCESS_SECONDS);
  return { userId, accessToken: await token.sign(signingKey), refreshToken };
}

export async function openSession(services: Services, userId: string) {
  const token = randomBytes(32).toString('base64url');
  await services.db
    .insertInto('sessions')
    .values({ token_hash: hashOf(token), user_id: userId, expires_at: services.now() + SESSION_SECONDS * 1000 })
    .execute();
  return withAccessToken(services, userId, token);
}

/** A token works until its successor is used. The successor derives from it, so a lost reply or a second tab gets the same one. */
export async function refreshSession(services: Services, token: string) {
  const { db, signingKey, now } = services;
  const successor = createHmac('sha256', signingKey).update(`refresh:${token}`).digest('base64url');
  const session = await db
    .updateTable('sessions')
    .set({ token_hash: hashOf(successor), previous_hash: hashOf(token), expires_at: now() + SESSION_SECONDS * 1000 })
    .where((where) => where('token_hash', '=', hashOf(token)).or('previous_hash', '=', hashOf(token)))
    .where('expires_at', '>', now())
    .returning('user_id')
    .executeTakeFirst();
  if (!session) throw unauthorized();
  return withAccessToken(services, session.user_id, successor);
}

export const closeSession = ({ db }: Services, token: string) =>
  db
    .deleteFrom('sessions')
    .where((where) => where('token_hash', '=', hashOf(token)).or('previous_hash', '=', hashOf(token)))
    .execute();

/** Gives the id of the user that an Authorization header stands for. */
export async function authenticate({ signingKey, now }: Services, header = ''): Promise<string> {
  const options = { algorithms: ['HS256'], currentDate: new Date(now()) };
  const verified = await jwtVerify(header.replace(/^Bearer /i, ''), signingKey, options).catch(() => undefined);
  if (!verified?.payload.sub) throw unauthorized();
  return verified.payload.sub;
}
