import { defineRoute, idSchema, type } from '../schema.ts';
import { accountSchema } from './account.ts';

/** `POST /media` takes a photo's bytes as its body, and `GET /media/{key}?size=` returns a JPEG. */
export const MEDIA_PATH = '/media';

/** A JPEG of 2048 px, which the app sends, stays under 4 MB. */
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXEL_COUNT = 25_000_000;

export const MEDIA_SIZES = ['thumbnail', 'medium', 'full'] as const;
export type MediaSize = (typeof MEDIA_SIZES)[number];

export const mediaKeySchema = type({ key: idSchema });

export const mediaDownloadSchema = mediaKeySchema.merge({ size: type.enumerated(...MEDIA_SIZES).default('full') });

export const mediaContract = {
  deleteMedia: defineRoute('DELETE', '/media/{key}', 'Delete an own photo').input(mediaKeySchema),

  setAvatar: defineRoute('PUT', '/me/avatar', 'Use an uploaded photo as the avatar')
    .errors({ UNPROCESSABLE_CONTENT: { message: 'key is not an unattached upload of this user' } })
    .input(mediaKeySchema)
    .output(accountSchema),

  removeAvatar: defineRoute('DELETE', '/me/avatar', 'Remove the avatar').output(accountSchema),
};
