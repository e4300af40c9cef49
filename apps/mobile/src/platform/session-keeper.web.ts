import { COOKIE_SESSION_HEADER } from '@certprep/core';

/** The refresh token lives in an HttpOnly cookie, out of the page's reach. */
export const sessionKeeper = {
  headers: { [COOKIE_SESSION_HEADER]: '1' },
  read: async () => undefined,
  keep: async () => {},
};
