import {
  customType,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'

const bytea = customType<{ data: Buffer<ArrayBuffer> }>({
  dataType: () => 'bytea',
})

const instant = (name: string) =>
  timestamp(name, { withTimezone: true }).notNull()

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  createdAt: instant('created_at').defaultNow(),
})

export const signInCodes = pgTable('sign_in_codes', {
  email: text('email').primaryKey(),
  codeHash: text('code_hash').notNull(),
  tries: integer('tries').notNull(),
  expiresAt: instant('expires_at'),
})

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: instant('expires_at'),
  },
  (table) => [index('sessions_account_id_index').on(table.accountId)],
)

export const backups = pgTable('backups', {
  accountId: uuid('account_id')
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  bytes: bytea('bytes').notNull(),
  etag: text('etag').notNull(),
  savedAt: instant('saved_at').defaultNow(),
})

export const rateLimits = pgTable('rate_limits', {
  keyHash: text('key_hash').primaryKey(),
  requests: integer('requests').notNull(),
  expiresAt: instant('expires_at'),
})
