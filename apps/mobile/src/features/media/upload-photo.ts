import { MEDIA_PATH, mediaKeySchema } from '@streetglow/api/contracts/media';
import { MINUTE_MS } from '@streetglow/core/clock';
import { uploadFile } from '../../data/file-upload.ts';
import type { UserServices } from '../../data/services.ts';

/** Allows for a photo of 1 MB on a 50 kbit/s connection. */
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

export const UNREADABLE_PHOTO_MESSAGE = 'That file isn’t a photo we can use. Try another.';

/** Overrides for `getErrorMessage`. */
export const PHOTO_ERROR_MESSAGES = {
  UNSUPPORTED_MEDIA_TYPE: UNREADABLE_PHOTO_MESSAGE,
  PAYLOAD_TOO_LARGE: 'That photo is too large. Choose a smaller one.',
};

/** Uploads the JPEG at `uri` and returns its key, which expires unless it is attached within a day. */
export async function uploadPhoto(services: UserServices, uri: string): Promise<string> {
  const signal = AbortSignal.timeout(UPLOAD_TIMEOUT_MS);
  const body = await uploadFile(services, uri, { path: MEDIA_PATH, contentType: 'image/jpeg', signal });
  return mediaKeySchema.assert(JSON.parse(body)).key;
}
