import { isEntitled } from '@certprep/core';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { authenticate } from '../auth/sessions.ts';
import { entitlementsOf } from '../codes/access-codes.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';

const JSON_TYPE = { 'content-type': 'application/json' };

export function packRoutes(services: Services) {
  const { db, now } = services;
  return new Hono()
    .use(compress())
    .get('/index.json', async (context) => {
      const packs = await db.selectFrom('packs').select('entry').orderBy('track_id').execute();
      return context.body(`{"tracks":[${packs.map(({ entry }) => entry).join(',')}]}`, 200, JSON_TYPE);
    })
    .get('/:file', async (context) => {
      const userId = await authenticate(services, context.req.header('authorization'));
      const trackId = context.req.param('file').replace(/\.json$/, '');
      if (!isEntitled(await entitlementsOf(db, userId), trackId, now()))
        throw new Refusal('forbidden', 'No entitlement covers this track.');
      const pack = await db.selectFrom('packs').select('body').where('track_id', '=', trackId).executeTakeFirst();
      if (!pack) throw new Refusal('not_found', 'There is no such pack.');
      return context.body(pack.body, 200, JSON_TYPE);
    });
}
