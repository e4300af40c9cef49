import { type Language, normalizeEmail } from '@certprep/core';
import { sessionKeeper } from '@/platform/session-keeper';
import { call, callSignedIn, checked, holdSession } from './api';
import { collections } from './collections';
import { read, transact } from './database';
import { Failure } from './failure';
import { refreshCatalog, updatePacks } from './packs';
import { saveOnDevice } from './settings';

const { device } = collections;
const KEPT_AFTER_SIGN_OUT = ['formatVersion', 'hasOnboarded', 'theme', 'serverUrl', 'catalog'] as const;

async function finishSignOut() {
  if (!(await read(device, 'owesSignOut'))) return;
  await call('/auth/signout', { body: { refreshToken: await sessionKeeper.read() } });
  await sessionKeeper.keep(undefined);
  await saveOnDevice('owesSignOut', undefined);
}

/** Catches up with the server: the catalog, the learner's access, and newer packs. */
export async function refreshFromServer(): Promise<void> {
  await finishSignOut();
  await refreshCatalog();
  const account = await read(device, 'account');
  if (!account || account.hasLapsed) return;
  const { entitlements } = await checked(
    await callSignedIn('/entitlements'),
    ({ replySchemas }) => replySchemas.entitlements,
  );
  await transact(async (transaction) => {
    if ((await transaction.get(device, 'account'))?.userId === account.userId)
      transaction.set(device, 'entitlements', entitlements);
  });
  await updatePacks();
}

/** Being offline is normal, and the next return to the app tries again. */
export const refreshQuietly = () => void refreshFromServer().catch(() => {});

export async function requestCode(email: string, language: Language): Promise<void> {
  // The device still holds a lapsed account's progress, which must not pass to someone else.
  const held = await read(device, 'account');
  if (held && held.email !== normalizeEmail(email)) throw new Failure('other_account');
  await call('/auth/otp/request', { body: { email, language } });
}

export async function signIn(email: string, code: string): Promise<void> {
  await finishSignOut();
  const session = await checked(
    await call('/auth/otp/verify', { body: { email, code } }),
    ({ replySchemas }) => replySchemas.session,
  );
  await holdSession(session);
  await saveOnDevice('account', { userId: session.userId, email: normalizeEmail(email) });
  refreshQuietly();
}

/** Erases the account's progress, packs and queue from this device. */
export async function signOut(): Promise<void> {
  await transact(async (transaction) => {
    transaction.erase();
    for (const id of KEPT_AFTER_SIGN_OUT) transaction.set(device, id, await transaction.get(device, id));
    transaction.set(device, 'settings', { language: (await transaction.get(device, 'settings'))?.language });
    transaction.set(device, 'owesSignOut', true);
  });
  await holdSession(undefined);
  refreshQuietly();
}

export async function activateCode(code: string): Promise<void> {
  const { trackIds, entitlements } = await checked(
    await callSignedIn('/activate', { body: { code } }),
    ({ replySchemas }) => replySchemas.activation,
  );
  await saveOnDevice('entitlements', entitlements);
  void updatePacks(trackIds);
}
