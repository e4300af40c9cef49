import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

/** Runs a program with its output on standard error, and fails if it does. */
export async function run(program: string, args: string[], cwd = '.'): Promise<void> {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const [status] = await once(spawn(program, args, { cwd, env, stdio: ['ignore', 2, 2] }), 'exit');
  if (status !== 0) throw new Error(`${[program, ...args].join(' ')} failed`);
}

export const runNode = (args: string[], cwd?: string) => run(process.execPath, args, cwd);

export const resolveFile = createRequire(import.meta.url).resolve;
