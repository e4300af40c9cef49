import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { writePacks } from '@certprep/authoring';
import { catalogSchema, packSchema } from '@certprep/core/schemas';
import { aPack } from '@certprep/core/testing';
import { SMTPServer } from 'smtp-server';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { issueCodes } from './codes/access-codes.ts';
import { mailCode } from './mail/send-code.ts';
import { startServer } from './start-server.ts';

let folder, options, server, clock, lastCode;

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'certprep-server-'));
  clock = Date.now();
  options = {
    port: 0,
    host: '127.0.0.1',
    data: join(folder, 'data'),
    web: join(folder, 'web'),
    packs: join(folder, 'packs'),
    now: () => clock,
    sendCode: async (_, code) => void (lastCode = code),
  };
  mkdirSync(options.web);
  writeFileSync(join(options.web, 'index.html'), 'the app');
  writePacks([aPack()], options.packs);
  server = await startServer(options);
});

afterEach(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

async function call(path, body, headers = {}) {
  const response = await fetch(server.url + path, {
    method: body ? 'POST' : 'GET',
    headers,
    body: typeof body === 'object' ? JSON.stringify(body) : body,
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}
const as = ({ accessToken }) => ({ authorization: `Bearer ${accessToken}` });
const verify = (code, email = 'a@example.com', headers) => call('/auth/otp/verify', { email, code }, headers);
const refresh = ({ refreshToken }) => call('/auth/refresh', { refreshToken });

async function signIn(email = 'a@example.com') {
  await call('/auth/otp/request', { email });
  return (await verify(lastCode, email)).body;
}

async function restart() {
  await server.stop();
  server = await startServer(options);
}

test('addresses are trimmed and case-insensitive, and a code works once', async () => {
  const { userId } = await signIn();
  expect((await verify(lastCode)).status).toBe(401);
  expect(await signIn(' A@Example.com ')).toMatchObject({ userId });
});

test('a code dies after five wrong tries, or ten minutes', async () => {
  await call('/auth/otp/request', { email: 'a@example.com' });
  for (let tries = 0; tries < 5; tries++) await verify('wrong');
  expect((await verify(lastCode)).body.error).toBe('wrong_code');
  await call('/auth/otp/request', { email: 'a@example.com' });
  clock += 10 * 60_000;
  expect((await verify(lastCode)).body.error).toBe('wrong_code');
});

test('one address gets five codes in a row, and a class of 40 all get theirs', async () => {
  for (let count = 0; count < 5; count++) await signIn();
  expect((await call('/auth/otp/request', { email: 'a@example.com' })).status).toBe(429);
  for (let pupil = 0; pupil < 40; pupil++) expect(await signIn(`p${pupil}@example.com`)).toHaveProperty('userId');
});

test('a refresh token works until its successor is used, across a restart', async () => {
  const first = await signIn();
  await refresh(first);
  await restart();
  const second = (await refresh(first)).body;
  expect(second.userId).toBe(first.userId);
  const third = (await refresh(second)).body;
  expect((await refresh(first)).status).toBe(401);
  await call('/auth/signout', third);
  expect((await refresh(third)).status).toBe(401);
});

test('the web app gets an HttpOnly cookie and no refresh token, from its own origin only', async () => {
  const fromPage = { 'x-cookie-session': '1', origin: server.url };
  await call('/auth/otp/request', { email: 'a@example.com' });
  const { body, headers } = await verify(lastCode, undefined, fromPage);
  expect(body).not.toHaveProperty('refreshToken');
  expect(headers.get('set-cookie')).toMatch(/HttpOnly.*SameSite=Strict/);
  const cookie = headers.get('set-cookie').split(';')[0];
  expect((await call('/auth/refresh', {}, { ...fromPage, cookie, origin: 'https://example.com' })).status).toBe(403);
  expect((await call('/auth/refresh', {}, { ...fromPage, cookie })).body.userId).toBe(body.userId);
});

test('a pack needs a live token and an entitlement, and no cache keeps it', async () => {
  const [entry] = catalogSchema.assert((await call('/packs/index.json')).body).tracks;
  expect(entry.previews).toHaveLength(5);
  const user = await signIn();
  const path = '/packs/net.json';
  expect((await call(path)).status).toBe(401);
  expect((await call(path, undefined, as({ accessToken: `${user.accessToken}x` }))).status).toBe(401);
  expect((await call(path, undefined, as(user))).status).toBe(403);
  const [code] = await issueCodes(server.db, ['net'], 1);
  await call('/activate', { code: code.toLowerCase().replace(/(....)/g, '$1 -') }, as(user));
  const { body, headers } = await call(path, undefined, as(user));
  expect(packSchema.assert(body).questions).toHaveLength(20);
  expect(headers.get('cache-control')).toBe('no-store');
  clock += 16 * 60_000;
  expect((await call(path, undefined, as(user))).status).toBe(401);
});

test('twenty users racing for a code give one winner, who may send it again', async () => {
  const users = [];
  for (let count = 0; count < 20; count++) users.push(await signIn(`u${count}@example.com`));
  const [code] = await issueCodes(server.db, ['net'], 1);
  const replies = await Promise.all(users.map((user) => call('/activate', { code }, as(user))));
  expect(replies.filter(({ body }) => body.error === 'used')).toHaveLength(19);
  const winner = users[replies.findIndex(({ body }) => body.ok)];
  expect((await call('/activate', { code }, as(winner))).body).toMatchObject({ ok: true, trackIds: ['net'] });
  expect(readFileSync(join(options.data, 'certprep.sqlite-wal'), 'latin1')).not.toContain(code);
});

test('a pack’s version rises only when its content changes', async () => {
  const version = async () => (await call('/packs/index.json')).body.tracks[0].version;
  await restart();
  expect(await version()).toBe(1);
  writePacks([aPack({ choices: 5 })], options.packs);
  await restart();
  expect(await version()).toBe(2);
});

test.each([
  ['{"email":', 400, 'bad_request'],
  ['{"email":["secret"]}', 400, 'bad_request'],
  ['{"email":"a@example.com,b@example.com"}', 400, 'invalid_email'],
  [`{"email":"${'a'.repeat(20_000)}"}`, 413, 'too_large'],
])('bad body %# is refused with its cause', async (body, status, error) => {
  const reply = await call('/auth/otp/request', body);
  expect(reply).toMatchObject({ status, body: { error } });
  expect(reply.body.message).not.toContain('secret');
});

test('a page’s address gets the app, and a missing file does not', async () => {
  expect(await (await fetch(`${server.url}/tracks/net`, { headers: { accept: 'text/html' } })).text()).toBe('the app');
  expect((await call('/_expo/static/gone.js')).status).toBe(404);
});

test('a port in use and an unwritable data folder are named', async () => {
  await expect(startServer({ ...options, port: Number(new URL(server.url).port) })).rejects.toThrow(
    /^Port \d+ is in use/,
  );
  await expect(startServer({ ...options, data: join(options.web, 'index.html/data') })).rejects.toThrow(
    /^Cannot write to the data folder/,
  );
});

test('a code goes by SMTP, in the learner’s language', async () => {
  let letter;
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    onData: (stream, _, done) => text(stream).then((read) => ((letter = read), done())),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  options.sendCode = mailCode(`smtp://127.0.0.1:${smtp.server.address().port}`, 'app@example.com');
  await restart();
  await call('/auth/otp/request', { email: 'a@example.com', language: 'fr' });
  smtp.close();
  expect((await verify(/Votre code est (\d{6})/.exec(letter)[1])).status).toBe(200);
});
