import { ORPCError } from '@orpc/client';
import { MEDIA_PATH, mediaKeySchema } from '@streetglow/api/contracts/media';
import { MINUTE_MS } from '@streetglow/core/clock';
import { NetworkError } from '../../data/errors.ts';
import type { UserServices } from '../../data/services.ts';

/** Allows for a photo of 1 MB on a 50 kbit/s connection. */
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

/** The status decides and not the body, because a proxy's refusal is not JSON. */
const ERROR_CODE_BY_STATUS: Record<number, string> = {
  401: 'UNAUTHORIZED',
  403: 'FORBIDDEN',
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
  429: 'TOO_MANY_REQUESTS',
};

export const UNREADABLE_PHOTO_MESSAGE = 'That file isn’t a photo we can use. Choose another one.';

/** Overrides for `getErrorMessage`. */
export const PHOTO_ERROR_MESSAGES = {
  UNSUPPORTED_MEDIA_TYPE: UNREADABLE_PHOTO_MESSAGE,
  PAYLOAD_TOO_LARGE: 'That photo is too large. Choose a smaller one.',
};

/** Uploads the JPEG at `uri` and returns its key, which expires unless it is attached within a day. */
export async function uploadPhoto({ platform, apiUrl, tokenManager }: UserServices, uri: string): Promise<string> {
  const { status, body } = await tokenManager.sendWithToken(async (sessionToken) => {
    try {
      return await platform.fileStore.uploadFile(uri, {
        url: apiUrl + MEDIA_PATH,
        headers: { Authorization: `Bearer ${sessionToken}`, 'Content-Type': 'image/jpeg' },
        signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS),
        onProgress: () => undefined,
      });
    } catch (error) {
      throw new NetworkError('photo upload got no response', { cause: error });
    }
  });
  if (status === 200) return mediaKeySchema.assert(JSON.parse(body)).key;

  throw new ORPCError(ERROR_CODE_BY_STATUS[status] ?? 'SERVICE_UNAVAILABLE', {
    message: `photo upload failed with status ${status}`,
  });
}
