import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { setAvatar } from './avatars.ts';
import { deleteMedia } from './media.ts';

const procedures = authenticatedProcedures.media;

export const mediaRouter = {
  deleteMedia: procedures.deleteMedia.handler(({ context: { database, userId }, input }) =>
    deleteMedia(database, userId, input.key),
  ),

  setAvatar: procedures.setAvatar.handler(({ context: { database, userId }, input }) =>
    setAvatar(database, userId, input.key),
  ),

  removeAvatar: procedures.removeAvatar.handler(({ context: { database, userId } }) =>
    setAvatar(database, userId, null),
  ),
};
