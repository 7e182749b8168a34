import type { ServerContext } from '@streetglow/server/infrastructure/context';

export const DEMO_FRIENDS = {
  lucia: { handle: 'lucia_p', displayName: 'Lucía P.' },
  mateo: { handle: 'mateo_r', displayName: 'Mateo R.' },
  ana: { handle: 'ana_k', displayName: 'Ana K.' },
  jon: { handle: 'jon_o', displayName: 'Jon O.' },
  priya: { handle: 'priya_runs', displayName: 'Priya Nair' },
  tomas: { handle: 'tomas_b', displayName: 'Tomás Berro' },
  yuki: { handle: 'yuki_m', displayName: 'Yuki Mori' },
};

/** Their friend requests await the demo account's answer. */
export const DEMO_FRIEND_REQUEST_SENDERS = [
  { handle: 'camila_s', displayName: 'Camila Sosa' },
  { handle: 'felix_w', displayName: 'Felix Weber' },
];

export const DEMO_FRIEND_REQUEST_RECIPIENT = { handle: 'renata_l', displayName: 'Renata Lima' };

export const DEMO_MESSAGE_REQUEST_SENDER = { handle: 'dani_t', displayName: 'Dani T.' };

export async function getDemoUserId({ database }: ServerContext, { handle }: { handle: string }): Promise<string> {
  const user = await database.selectFrom('users').select('id').where('handle', '=', handle).executeTakeFirstOrThrow();
  return user.id;
}
