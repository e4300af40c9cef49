import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { loadSigningKey } from './auth/sessions.ts';
import { openDatabase } from './db/open-database.ts';
import { createApp } from './http/create-app.ts';
import type { SendCode } from './mail/send-code.ts';
import { releaseBuiltPacks } from './packs/releases.ts';

interface Options {
  port: number;
  host: string;
  data: string;
  web: string;
  packs: string;
  sendCode: SendCode;
  now?: () => number;
}

export async function startServer({ port, host, data, web, packs, sendCode, now = Date.now }: Options) {
  const db = await openDatabase(data);
  await releaseBuiltPacks(db, packs);
  const app = createApp({ db, signingKey: await loadSigningKey(db), now, sendCode }, web);
  const server = serve({ fetch: app.fetch, port, hostname: host });
  await once(server, 'listening').catch(async (cause: NodeJS.ErrnoException) => {
    await db.destroy();
    throw cause.code === 'EADDRINUSE' ? new Error(`Port ${port} is in use. Choose another with --port.`) : cause;
  });
  return {
    db,
    url: `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      await once(server.close(), 'close');
      await db.destroy();
    },
  };
}
