import { randomUUID } from 'node:crypto';
import type { PostUpload } from '@streetglow/api/contracts/posts';
import type { ActivityType } from '@streetglow/core/activity';
import { HOUR_MS } from '@streetglow/core/clock';
import type { Coordinate } from '@streetglow/core/geometry';
import type { PostVisibility } from '@streetglow/core/privacy';
import type { Server } from '@streetglow/server/create-server';
import { storePhoto } from '@streetglow/server/features/media/media';
import { upsertPost } from '@streetglow/server/features/posts/post-edits';
import type { ServerContext } from '@streetglow/server/infrastructure/context';
import { LANDMARKS, RAMBLA } from './city/landmarks.ts';
import { DEMO_ACCOUNT } from './demo-constants.ts';
import { DEMO_FRIENDS, getDemoUserId } from './demo-people.ts';
import { renderDemoPhoto, type DemoPhoto } from './demo-photos.ts';

type DemoPost = {
  position: Coordinate;
  activityType: ActivityType;
  visibility: PostVisibility;
  text: string;
  photo?: DemoPhoto;
};

/** Each belongs to the account's newest activity of its type, which passes its position. */
const ACCOUNT_POSTS: DemoPost[] = [
  {
    position: LANDMARKS.parqueRodo,
    activityType: 'walk',
    visibility: 'everyone',
    text: 'One lap of the lake is shaded the whole way. Best cool-down in the city.',
    photo: { scene: 'park', palette: 'mist' },
  },
  {
    position: RAMBLA.golfCourse,
    activityType: 'run',
    visibility: 'friends',
    text: 'Stopped the watch for this one.',
    photo: { scene: 'harbor', palette: 'sunrise' },
  },
];

const FRIEND_POSTS: (DemoPost & { author: { handle: string }; ageHours: number })[] = [
  {
    author: DEMO_FRIENDS.lucia,
    ageHours: 0.2,
    position: RAMBLA.puntaCarretas,
    activityType: 'run',
    visibility: 'friends',
    text: 'Worth the alarm. No wind at all past the lighthouse.',
    photo: { scene: 'skyline', palette: 'sunrise' },
  },
  {
    author: DEMO_FRIENDS.mateo,
    ageHours: 2,
    position: LANDMARKS.parqueRodo,
    activityType: 'walk',
    visibility: 'everyone',
    text: 'The water fountain by the lake works again.',
  },
  {
    author: DEMO_FRIENDS.ana,
    ageHours: 3,
    position: RAMBLA.pocitos,
    activityType: 'ride',
    visibility: 'everyone',
    text: 'Fresh asphalt on the bike lane from here to Buceo.',
    photo: { scene: 'skyline', palette: 'noon' },
  },
  {
    author: DEMO_FRIENDS.jon,
    ageHours: 14,
    position: LANDMARKS.lighthouse,
    activityType: 'run',
    visibility: 'everyone',
    text: 'Add the lighthouse spur. One extra kilometre of gravel, and this at the end.',
    photo: { scene: 'lighthouse', palette: 'sunset' },
  },
  {
    author: DEMO_FRIENDS.priya,
    ageHours: 27,
    position: LANDMARKS.zoo,
    activityType: 'run',
    visibility: 'selected',
    text: 'Intervals here on Tuesday at seven? The outer path is soft and flat.',
    photo: { scene: 'park', palette: 'sunset' },
  },
  {
    author: DEMO_FRIENDS.tomas,
    ageHours: 50,
    position: RAMBLA.buceo,
    activityType: 'ride',
    visibility: 'friends',
    text: 'Regatta day. Coffee at the harbour, tailwind home.',
    photo: { scene: 'harbor', palette: 'noon' },
  },
  {
    author: DEMO_FRIENDS.yuki,
    ageHours: 80,
    position: RAMBLA.palermo,
    activityType: 'run',
    visibility: 'everyone',
    text: 'Well lit and busy until late. A good stretch for running alone.',
    photo: { scene: 'skyline', palette: 'night' },
  },
  {
    author: DEMO_FRIENDS.ana,
    ageHours: 100,
    position: LANDMARKS.university,
    activityType: 'run',
    visibility: 'friends',
    text: 'That hill is worse than it looks. Save something for the last 300 m.',
  },
  {
    author: DEMO_FRIENDS.mateo,
    ageHours: 125,
    position: LANDMARKS.lighthouse,
    activityType: 'walk',
    visibility: 'friends',
    text: '',
    photo: { scene: 'lighthouse', palette: 'night' },
  },
  {
    author: DEMO_FRIENDS.lucia,
    ageHours: 150,
    position: RAMBLA.kibon,
    activityType: 'run',
    visibility: 'everyone',
    text: 'My turnaround point. Free pull-up bars just behind the palms.',
    photo: { scene: 'park', palette: 'sunrise' },
  },
];

/** Creates pins by the demo account and by its friends. */
export async function seedPosts({ context }: Server): Promise<void> {
  const accountId = await getDemoUserId(context, DEMO_ACCOUNT);
  for (const post of ACCOUNT_POSTS) {
    const { id, startedAt, endedAt } = await context.database
      .selectFrom('activities')
      .select(['id', 'startedAt', 'endedAt'])
      .where((expression) => expression.and({ userId: accountId, type: post.activityType }))
      .orderBy('startedAt', 'desc')
      .executeTakeFirstOrThrow();
    const createdAt = Math.round((startedAt.getTime() + endedAt.getTime()) / 2);
    await createDemoPost(context, accountId, post, { activityId: id, createdAt, audienceIds: [] });
  }

  for (const post of FRIEND_POSTS) {
    const authorId = await getDemoUserId(context, post.author);
    const createdAt = context.clock.getTimeMs() - Math.round(post.ageHours * HOUR_MS);
    await createDemoPost(context, authorId, post, { activityId: null, createdAt, audienceIds: [accountId] });
  }
}

async function createDemoPost(
  context: ServerContext,
  authorId: string,
  { position, activityType, visibility, text, photo }: DemoPost,
  fields: Pick<PostUpload, 'activityId' | 'createdAt' | 'audienceIds'>,
): Promise<void> {
  await upsertPost(context, authorId, {
    ...fields,
    ...position,
    id: randomUUID(),
    activityType,
    visibility,
    text,
    photoKey: photo ? await storePhoto(context, authorId, await renderDemoPhoto(photo)) : null,
    locationState: 'visible',
    editedAt: fields.createdAt,
  });
}
