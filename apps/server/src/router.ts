import { accountRouter } from './features/account/account-router.ts';
import { accountDeletionRouter } from './features/account-deletion/account-deletion-router.ts';
import { activitiesRouter } from './features/activities/activities-router.ts';
import { appleRouter } from './features/apple/apple-router.ts';
import { authRouter } from './features/auth/auth-router.ts';
import { exportRouter } from './features/export/export-router.ts';
import { friendsRouter } from './features/friends/friends-router.ts';
import { glowRouter } from './features/glow/glow-router.ts';
import { importsRouter } from './features/imports/imports-router.ts';
import { liveRouter } from './features/live/live-router.ts';
import { loopsRouter } from './features/loops/loops-router.ts';
import { mediaRouter } from './features/media/media-router.ts';
import { messagesRouter } from './features/messages/messages-router.ts';
import { placesRouter } from './features/places/places-router.ts';
import { postsRouter } from './features/posts/posts-router.ts';
import { profilesRouter } from './features/profiles/profiles-router.ts';
import { pushRouter } from './features/push/push-router.ts';
import { reportsRouter } from './features/reports/reports-router.ts';
import { systemRouter } from './features/system/system-router.ts';
import { contractImplementer } from './infrastructure/procedures.ts';

export const router = contractImplementer.router({
  account: accountRouter,
  accountDeletion: accountDeletionRouter,
  activities: activitiesRouter,
  apple: appleRouter,
  auth: authRouter,
  export: exportRouter,
  friends: friendsRouter,
  glow: glowRouter,
  imports: importsRouter,
  live: liveRouter,
  loops: loopsRouter,
  media: mediaRouter,
  messages: messagesRouter,
  places: placesRouter,
  posts: postsRouter,
  profiles: profilesRouter,
  push: pushRouter,
  reports: reportsRouter,
  system: systemRouter,
});
