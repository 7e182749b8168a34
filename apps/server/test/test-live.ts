import type { TestServer } from './test-server.ts';

export function listLiveLocationRows({ database }: TestServer, user: { id: string }) {
  return database.selectFrom('liveLocations').select(['lat', 'lon']).where('userId', '=', user.id).execute();
}
