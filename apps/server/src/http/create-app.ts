import { refusalStatuses } from '@certprep/core';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { secureHeaders } from 'hono/secure-headers';
import { authRoutes } from '../auth/routes.ts';
import { codeRoutes } from '../codes/routes.ts';
import { packRoutes } from '../packs/routes.ts';
import type { Services } from '../services.ts';
import { Refusal } from './refusal.ts';

const LARGEST_BODY = 16 * 1024;
const HASHED_FILE = /^\/(_expo\/static|assets)\//;
const contentSecurityPolicy = {
  defaultSrc: ["'self'"],
  // The chart engine is WebAssembly, and React Native Web writes its styles inline.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:'],
  frameAncestors: ["'none'"],
};

export function createApp(services: Services, webDir: string) {
  const appShell = serveStatic({ root: webDir, path: 'index.html', precompressed: true });
  const refuseLargeBody = () => {
    throw new Refusal('too_large', `A body holds at most ${LARGEST_BODY} bytes.`);
  };
  return new Hono()
    .use(secureHeaders({ contentSecurityPolicy }))
    .use(async (context, next) => {
      await next();
      const isImmutable = context.res.ok && HASHED_FILE.test(context.req.path);
      context.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-store');
    })
    .use(bodyLimit({ maxSize: LARGEST_BODY, onError: refuseLargeBody }))
    .get('/health', (context) => context.json({ ok: true }))
    .route('/auth', authRoutes(services))
    .route('/packs', packRoutes(services))
    .route('/', codeRoutes(services))
    .get('*', serveStatic({ root: webDir, precompressed: true }))
    .get('*', (context, next) =>
      context.req.header('accept')?.includes('text/html') && !HASHED_FILE.test(context.req.path)
        ? appShell(context, next)
        : next(),
    )
    .notFound((context) => context.json({ error: 'not_found', message: 'There is nothing at this path.' }, 404))
    .onError((error, context) => {
      if (error instanceof Refusal)
        return context.json({ error: error.code, message: error.message }, refusalStatuses[error.code]);
      console.error(error);
      return context.json({ error: 'internal', message: 'The server failed.' }, 500);
    });
}
