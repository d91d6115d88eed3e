/** Unless DATABASE_URL names another, the dev server, tests and benchmarks use a local PostgreSQL. */
export function devDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ||
    'postgres://postgres:postgres@localhost:5432/postgres'
  )
}

export function devServerPort(): string {
  return process.env.PORT || '8787'
}
