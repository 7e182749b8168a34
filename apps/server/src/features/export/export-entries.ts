import type { Account } from '@streetglow/api/contracts/account';
import type { Post } from '@streetglow/api/contracts/posts';
import type { ServerContext } from '../../infrastructure/context.ts';
import { getAccount } from '../account/account-queries.ts';
import { listOwnPosts } from '../posts/post-queries.ts';
import { listActivityEntries } from './activity-entries.ts';
import { createJsonEntry } from './json-entries.ts';
import { getPhotoPath, listPhotoEntries } from './photo-entries.ts';
import { listSocialEntries } from './social-entries.ts';
import type { ZipEntry } from './zip-stream.ts';

export async function listExportEntries(context: ServerContext, userId: string): Promise<ZipEntry[]> {
  const { database } = context;
  const account = await getAccount(database, userId);
  const posts = await listOwnPosts(database, userId);
  const photoKeys = [account.avatarKey, ...posts.map((post) => post.photoKey)].filter((key) => key !== null);
  return [
    createJsonEntry('profile.json', toProfileRecord(account)),
    createJsonEntry('settings.json', account.settings),
    createJsonEntry('zones.json', account.zones),
    createJsonEntry('posts.json', posts.map(toPostRecord)),
    ...(await listSocialEntries(database, userId)),
    ...(await listActivityEntries(database, userId)),
    ...listPhotoEntries(context, photoKeys),
  ];
}

/** Names each field, because `Account` also holds `offsetSecret`. */
function toProfileRecord({ id, email, handle, displayName, avatarKey, createdAt }: Account): object {
  const avatarFile = avatarKey && getPhotoPath(avatarKey);
  return { id, email, handle, displayName, avatarFile, createdAt: new Date(createdAt) };
}

function toPostRecord({ author: _author, ownerFields, photoKey, ...post }: Post): object {
  return {
    ...post,
    ...ownerFields,
    createdAt: new Date(post.createdAt),
    editedAt: ownerFields && new Date(ownerFields.editedAt),
    photoFile: photoKey && getPhotoPath(photoKey),
  };
}
