import { type Infer, listOf } from '../shape.ts';
import { entitlementShape } from '../sync/records.ts';
import { languageShape } from '../text.ts';

/** The web app sends this header to get its refresh token as a cookie. */
export const COOKIE_SESSION_HEADER = 'x-cookie-session';

const emailShape = 'string <= 254';
export const normalizeEmail = (typed: string): string => typed.trim().toLowerCase();
export const isEmail = (normalized: string): boolean => /^[^\s@,;<>"]+@[^\s@,;<>"]+\.[^\s@,;<>"]+$/.test(normalized);

export const requestShapes = {
  otpRequest: { email: emailShape, 'language?': languageShape },
  otpVerify: { email: emailShape, code: 'string <= 32' },
  refresh: { 'refreshToken?': 'string <= 256' },
  activate: { code: 'string <= 64' },
} as const;

export const replyShapes = {
  session: { userId: 'string', accessToken: 'string', 'refreshToken?': 'string' },
  entitlements: { entitlements: listOf(entitlementShape) },
  activation: { ok: 'true', trackIds: 'string[]', entitlements: listOf(entitlementShape) },
} as const;
export type Reply<Name extends keyof typeof replyShapes> = Infer<(typeof replyShapes)[Name]>;

/** The `error` of a refusal, with its HTTP status. */
export const refusalStatuses = {
  bad_request: 400,
  invalid_email: 400,
  invalid: 400,
  wrong_code: 401,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  used: 409,
  expired: 410,
  too_large: 413,
  rate_limited: 429,
  mail_failed: 503,
} as const;
export type RefusalCode = keyof typeof refusalStatuses;
