import type { Database } from './db/open-database.ts';
import type { SendCode } from './mail/send-code.ts';

export interface Services {
  db: Database;
  signingKey: Uint8Array;
  now: () => number;
  sendCode: SendCode;
}
