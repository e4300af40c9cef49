import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { Migrator } from 'kysely/migration';
import { migrations } from './migrations.ts';
import type { Tables } from './tables.ts';

export type Database = Kysely<Tables>;

function openSqlite(dataDir: string) {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const sqlite = new Sqlite(join(dataDir, 'certprep.sqlite'));
    for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON']) sqlite.pragma(pragma);
    return sqlite;
  } catch (cause) {
    throw new Error(
      `Cannot write to the data folder ${dataDir} (${(cause as Error).message}). Choose another with --data.`,
      { cause },
    );
  }
}

export async function openDatabase(dataDir: string): Promise<Database> {
  if (process.env.DATABASE_URL) throw new Error('This release stores its data in SQLite only. Unset DATABASE_URL.');
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: openSqlite(dataDir) }) });
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error) throw error;
  return db;
}
