import { accountContract } from './contracts/account.ts';
import { accountDeletionContract } from './contracts/account-deletion.ts';
import { activitiesContract } from './contracts/activities.ts';
import { appleContract } from './contracts/apple.ts';
import { authContract } from './contracts/auth.ts';
import { exportContract } from './contracts/export.ts';
import { friendsContract } from './contracts/friends.ts';
import { glowContract } from './contracts/glow.ts';
import { importsContract } from './contracts/imports.ts';
import { liveContract } from './contracts/live.ts';
import { loopsContract } from './contracts/loops.ts';
import { mediaContract } from './contracts/media.ts';
import { messagesContract } from './contracts/messages.ts';
import { placesContract } from './contracts/places.ts';
import { postsContract } from './contracts/posts.ts';
import { profilesContract } from './contracts/profiles.ts';
import { pushContract } from './contracts/push.ts';
import { reportsContract } from './contracts/reports.ts';
import { systemContract } from './contracts/system.ts';

export const contract = {
  account: accountContract,
  accountDeletion: accountDeletionContract,
  activities: activitiesContract,
  apple: appleContract,
  auth: authContract,
  export: exportContract,
  friends: friendsContract,
  glow: glowContract,
  imports: importsContract,
  live: liveContract,
  loops: loopsContract,
  media: mediaContract,
  messages: messagesContract,
  places: placesContract,
  posts: postsContract,
  profiles: profilesContract,
  push: pushContract,
  reports: reportsContract,
  system: systemContract,
};
