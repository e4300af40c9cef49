import type { ColumnDefinitionBuilder } from 'kysely';
import type { Migration } from 'kysely/migration';

const key = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull();
const required = (column: ColumnDefinitionBuilder) => column.notNull();
const owner = (column: ColumnDefinitionBuilder) => column.notNull().references('users.id').onDelete('cascade');

/** A released migration never changes: add the next one. */
export const migrations: Record<string, Migration> = {
  '001-accounts-codes-packs': {
    async up({ schema }) {
      const statements = [
        schema.createTable('secrets').addColumn('name', 'text', key).addColumn('value', 'text', required),
        schema
          .createTable('users')
          .addColumn('id', 'text', key)
          .addColumn('email', 'text', (column) => column.notNull().unique())
          .addColumn('created_at', 'bigint', required),
        schema
          .createTable('sign_in_codes')
          .addColumn('email', 'text', key)
          .addColumn('code_hash', 'text', required)
          .addColumn('expires_at', 'bigint', required)
          .addColumn('tries', 'integer', required),
        schema
          .createTable('sessions')
          .addColumn('token_hash', 'text', key)
          .addColumn('previous_hash', 'text', (column) => column.unique())
          .addColumn('user_id', 'text', owner)
          .addColumn('expires_at', 'bigint', required),
        schema
          .createTable('access_codes')
          .addColumn('code_hash', 'text', key)
          .addColumn('track_ids', 'text', required)
          .addColumn('redeem_by', 'bigint')
          .addColumn('redeemed_at', 'bigint'),
        schema
          .createTable('entitlements')
          .addColumn('code_hash', 'text', key)
          .addColumn('user_id', 'text', owner)
          .addColumn('masked_code', 'text', required)
          .addColumn('track_ids', 'text', required)
          .addColumn('activated_at', 'bigint', required)
          .addColumn('expires_at', 'bigint'),
        schema.createIndex('entitlements_by_user').on('entitlements').column('user_id'),
        schema
          .createTable('packs')
          .addColumn('track_id', 'text', key)
          .addColumn('version', 'integer', required)
          .addColumn('source_hash', 'text', required)
          .addColumn('entry', 'text', required)
          .addColumn('body', 'text', required),
      ];
      for (const statement of statements) await statement.execute();
    },
  },
};
