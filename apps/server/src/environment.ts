const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/streetglow';

/** For development and operator commands. The production server has no default. */
export function readDatabaseUrl(): string {
  return process.env.DATABASE_URL || LOCAL_DATABASE_URL;
}
