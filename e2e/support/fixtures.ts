import { test as base, expect } from '@playwright/test';
import { Learner } from './learner.ts';
import { Server } from './server.ts';

/** Each test has a server of its own, and fails on an uncaught error in the page. */
export const test = base.extend<{ server: Server; learner: Learner }>({
  learner: ({ page, server }, use) => use(new Learner(page, server)),
  server: async ({}, use) => {
    const server = new Server();
    await server.start();
    await use(server);
    await server.remove();
  },
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page }, use) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
