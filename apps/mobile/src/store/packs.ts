import { type CatalogEntry, type Pack, isEntitled } from '@certprep/core';
import { create } from 'zustand';
import { call, callSignedIn, checked } from './api';
import { collections } from './collections';
import { list, transact } from './database';
import { Failure } from './failure';
import { saveOnDevice } from './settings';

const { device } = collections;

/** By track id: the share downloaded so far, or why the last download failed. */
export const useDownloads = create<Partial<Record<string, { share?: number; error?: unknown }>>>(() => ({}));

const storePack = (trackId: string, pack: Pack | undefined, userId?: string) =>
  transact(async (transaction) => {
    // The learner may have signed out during the download.
    if (pack && (await transaction.get(device, 'account'))?.userId !== userId) return;
    transaction.set(collections.pack(trackId), 'pack', pack);
    transaction.set(device, 'packVersions', {
      ...(await transaction.get(device, 'packVersions')),
      [trackId]: pack?.track.version,
    });
  });

export const removePack = (trackId: string) => storePack(trackId, undefined);

/** The old pack stays in use until the new one is whole, valid and stored. */
export async function downloadPack({ trackId, packUrl, sizeBytes }: CatalogEntry): Promise<void> {
  if (useDownloads.getState()[trackId]?.share !== undefined) return;
  const onProgress = (bytes: number) => useDownloads.setState({ [trackId]: { share: bytes / sizeBytes } });
  onProgress(0);
  try {
    const { account } = await list(device);
    const pack = await checked(await callSignedIn(packUrl, { onProgress }), ({ packSchema }) => packSchema, 'bad_pack');
    if (pack.track.id !== trackId) throw new Failure('bad_pack');
    await storePack(trackId, pack, account?.userId);
    useDownloads.setState({ [trackId]: undefined });
  } catch (error) {
    useDownloads.setState({ [trackId]: { error } });
  }
}

export async function refreshCatalog(): Promise<void> {
  await saveOnDevice('catalog', await checked(await call('/packs/index.json'), ({ catalogSchema }) => catalogSchema));
}

/** Updates the installed packs that have a higher version, and fetches those of `wantedIds` that are missing. */
export async function updatePacks(wantedIds: string[] = []): Promise<void> {
  const { catalog, entitlements = [], packVersions = {} } = await list(device);
  for (const entry of catalog?.tracks ?? []) {
    const installed = packVersions[entry.trackId];
    const isNeeded = installed === undefined ? wantedIds.includes(entry.trackId) : entry.version > installed;
    if (isNeeded && isEntitled(entitlements, entry.trackId, Date.now())) await downloadPack(entry);
  }
}
