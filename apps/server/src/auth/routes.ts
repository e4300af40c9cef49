import { COOKIE_SESSION_HEADER, type Reply, isEmail, normalizeEmail, requestShapes } from '@certprep/core';
import { getConnInfo } from '@hono/node-server/conninfo';
import { type } from 'arktype';
import { type Context, Hono } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { rateLimit } from '../http/rate-limit.ts';
import { readBody } from '../http/read-body.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { SESSION_SECONDS, closeSession, openSession, refreshSession } from './sessions.ts';
import { redeemSignInCode, sendSignInCode } from './sign-in-codes.ts';

const COOKIE = 'certprep_session';
const COOKIE_SCOPE = { path: '/auth', httpOnly: true, sameSite: 'Strict' } as const;
const bodies = {
  otpRequest: type(requestShapes.otpRequest),
  otpVerify: type(requestShapes.otpVerify),
  refresh: type(requestShapes.refresh),
};

/** The page's origin, if the caller wants a cookie. Only our own pages may. */
function cookieOrigin({ req }: Context): URL | undefined {
  if (!req.header(COOKIE_SESSION_HEADER)) return undefined;
  const origin = URL.parse(req.header('origin') ?? '');
  if (!origin || origin.host !== req.header('host'))
    throw new Refusal('forbidden', 'The Origin header must match the Host header.');
  return origin;
}

function replyWith(context: Context, { refreshToken, ...session }: Required<Reply<'session'>>) {
  const origin = cookieOrigin(context);
  if (!origin) return context.json({ ...session, refreshToken });
  setCookie(context, COOKIE, refreshToken, {
    ...COOKIE_SCOPE,
    secure: origin.protocol === 'https:',
    maxAge: SESSION_SECONDS,
  });
  return context.json(session);
}

const refreshTokenOf = async (context: Context) =>
  (cookieOrigin(context) ? getCookie(context, COOKIE) : (await readBody(context, bodies.refresh)).refreshToken) ?? '';

export function authRoutes(services: Services) {
  const limitByEmail = rateLimit(5, 15);
  // High enough for a class behind one address.
  const limitByAddress = rateLimit(300, 15);
  return new Hono()
    .post('/otp/request', async (context) => {
      const body = await readBody(context, bodies.otpRequest);
      const email = normalizeEmail(body.email);
      if (!isEmail(email)) throw new Refusal('invalid_email', 'That is not an e-mail address.');
      await limitByAddress(getConnInfo(context).remote.address ?? '');
      await limitByEmail(email);
      await sendSignInCode(services, email, body.language ?? 'en');
      return context.json({ ok: true });
    })
    .post('/otp/verify', async (context) => {
      const { email, code } = await readBody(context, bodies.otpVerify);
      return replyWith(
        context,
        await openSession(services, await redeemSignInCode(services, normalizeEmail(email), code)),
      );
    })
    .post('/refresh', async (context) =>
      replyWith(context, await refreshSession(services, await refreshTokenOf(context))),
    )
    .post('/signout', async (context) => {
      await closeSession(services, await refreshTokenOf(context));
      deleteCookie(context, COOKIE, COOKIE_SCOPE);
      return context.json({ ok: true });
    });
}
