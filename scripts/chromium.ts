import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

/** `CHROMIUM`, else the machine's own Chromium, else the one that Playwright installed. */
export function findChromium(): string | undefined {
  const onPath = (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, 'chromium'));
  return process.env.CHROMIUM ?? [...onPath, chromium.executablePath()].find((file) => existsSync(file));
}
