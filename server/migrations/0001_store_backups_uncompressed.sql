-- A backup is gzipped already, so PostgreSQL need not try to compress it.
ALTER TABLE "backups" ALTER COLUMN "bytes" SET STORAGE EXTERNAL;
