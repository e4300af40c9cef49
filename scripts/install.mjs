// Runs before anything is installed, on the machine's own Node, so it is plain JavaScript.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const stampFile = 'node_modules/.certprep-installed';
const lockHash = () => createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');

if (!existsSync(stampFile) || readFileSync(stampFile, 'utf8') !== lockHash()) {
  console.error('Installing dependencies…');
  const command = existsSync('node_modules') ? 'install' : 'ci';
  // Standard output stays free for commands that print JSON.
  const { status } = spawnSync(`npm ${command} --include=dev --no-audit --no-fund`, {
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(stampFile, lockHash());
}
