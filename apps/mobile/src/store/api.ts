import { type RefusalCode, type Reply, refusalStatuses } from '@certprep/core';
import { Platform } from 'react-native';
import { type HttpRequest, send } from '@/platform/http';
import { sessionKeeper } from '@/platform/session-keeper';
import { collections } from './collections';
import { read, transact } from './database';
import { Failure } from './failure';

type Options = Pick<HttpRequest, 'body' | 'onProgress'>;
type Schemas = typeof import('@certprep/core/schemas');

/** A browser talks to the server that it got the app from. */
export const CAN_CHOOSE_SERVER = Platform.OS !== 'web';
export const DEFAULT_SERVER_URL: string = (CAN_CHOOSE_SERVER && process.env.EXPO_PUBLIC_SERVER_URL) || '';

let accessToken: string | undefined;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export async function call(path: string, options: Options = {}): Promise<unknown> {
  const serverUrl = (await read(collections.device, 'serverUrl')) ?? DEFAULT_SERVER_URL;
  const headers = { ...sessionKeeper.headers, ...(accessToken && { authorization: `Bearer ${accessToken}` }) };
  const { status, text } = await send({ ...options, url: serverUrl + path, headers });
  const reply = parseJson(text);
  if (status >= 200 && status < 300) return reply;
  const code = (reply as { error?: string } | undefined)?.error;
  throw new Failure(code && code in refusalStatuses ? (code as RefusalCode) : 'offline');
}

/** The validator is large, so it loads with the first reply and not at start. */
export async function checked<Result>(
  reply: unknown,
  schemaOf: (schemas: Schemas) => { assert(data: unknown): Result },
  code: 'bad_reply' | 'bad_pack' = 'bad_reply',
): Promise<Result> {
  const schemas = await import('@certprep/core/schemas');
  try {
    return schemaOf(schemas).assert(reply);
  } catch (cause) {
    throw new Failure(code, cause);
  }
}

export async function holdSession(session: Reply<'session'> | undefined) {
  accessToken = session?.accessToken;
  if (session) await sessionKeeper.keep(session.refreshToken);
}

const isUnauthorized = (error: unknown) => error instanceof Failure && error.code === 'unauthorized';

async function refreshSession() {
  try {
    const reply = await call('/auth/refresh', { body: { refreshToken: await sessionKeeper.read() } });
    await holdSession(await checked(reply, ({ replySchemas }) => replySchemas.session));
  } catch (error) {
    // Only the server's own refusal lapses a sign-in, and even then all progress stays.
    if (isUnauthorized(error)) {
      await transact(async (transaction) => {
        const account = await transaction.get(collections.device, 'account');
        if (account) transaction.set(collections.device, 'account', { ...account, hasLapsed: true });
      });
    }
    throw error;
  }
}

/** Whose token this tab holds: another tab may have changed the account since. */
let tokenOwner: string | undefined;

export async function callSignedIn(path: string, options?: Options): Promise<unknown> {
  const account = await read(collections.device, 'account');
  if (!account) throw new Failure('unauthorized');
  if (accessToken && tokenOwner === account.userId) {
    try {
      return await call(path, options);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }
  }
  await refreshSession();
  tokenOwner = account.userId;
  return call(path, options);
}
