import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { CatalogEntry, Pack } from '@certprep/core';

/** A pack as it is served under a version, with its public entry in the catalog. */
export function releasePack(pack: Pack, version: number): { json: string; entry: CatalogEntry } {
  const sizeBytes = Buffer.byteLength(JSON.stringify(pack));
  const track = { ...pack.track, version, sizeBytes };
  const open = pack.questions.filter(({ reserved }) => !reserved);
  return {
    json: JSON.stringify({ ...pack, track }),
    entry: {
      ...{ trackId: track.id, version, packUrl: track.packUrl, sizeBytes, track },
      previews: open.filter(({ isPreview }) => isPreview),
      questionCount: pack.questions.length,
      labCount: pack.simTasks.length,
      domainSizes: Object.fromEntries(
        track.domains.map(({ id }) => [id, open.filter(({ domainId }) => domainId === id).length]),
      ),
    },
  };
}

export function writePacks(packs: Pack[], outDir: string): void {
  mkdirSync(outDir, { recursive: true });
  const releases = packs.map((pack) => releasePack(pack, pack.track.version));
  for (const { json, entry } of releases) writeFileSync(join(outDir, `${entry.trackId}.json`), json);
  writeFileSync(join(outDir, 'index.json'), JSON.stringify({ tracks: releases.map(({ entry }) => entry) }));
}
