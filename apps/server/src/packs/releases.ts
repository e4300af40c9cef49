import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { releasePack } from '@certprep/authoring';
import type { Catalog, Pack } from '@certprep/core';
import type { Database } from '../db/open-database.ts';

export function builtTrackIds(packsDir: string): string[] {
  const { tracks } = JSON.parse(readFileSync(join(packsDir, 'index.json'), 'utf8')) as Catalog;
  return tracks.map(({ trackId }) => trackId);
}

/** Releases each built pack that differs from the one being served, under the next version. */
export async function releaseBuiltPacks(db: Database, packsDir: string): Promise<void> {
  for (const trackId of builtTrackIds(packsDir)) {
    const source = readFileSync(join(packsDir, `${trackId}.json`), 'utf8');
    const source_hash = hash('sha256', source);
    const served = await db
      .selectFrom('packs')
      .select(['version', 'source_hash'])
      .where('track_id', '=', trackId)
      .executeTakeFirst();
    if (served?.source_hash === source_hash) continue;
    const { json, entry } = releasePack(JSON.parse(source) as Pack, (served?.version ?? 0) + 1);
    const row = { track_id: trackId, version: entry.version, source_hash, entry: JSON.stringify(entry), body: json };
    await db
      .insertInto('packs')
      .values(row)
      .onConflict((conflict) => conflict.column('track_id').doUpdateSet(row))
      .execute();
  }
}
