import { ORPCError } from '@orpc/client';
import type { TransferProgress } from '../platform/files.ts';
import { NetworkError } from './errors.ts';
import type { UserServices } from './services.ts';

type FileUploadOptions = {
  path: string;
  contentType: string;
  signal: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
};

/** The status decides and not the body, because a proxy's refusal is not JSON. */
const ERROR_CODE_BY_STATUS: Record<number, string> = {
  401: 'UNAUTHORIZED',
  403: 'FORBIDDEN',
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
  429: 'TOO_MANY_REQUESTS',
};

/** Streams the file at `uri` as the body of an authenticated POST request, and returns the response body. */
export async function uploadFile(
  { platform, apiUrl, tokenManager }: UserServices,
  uri: string,
  { path, contentType, signal, onProgress = () => undefined }: FileUploadOptions,
): Promise<string> {
  // A transfer error does not say whether the file or the network failed, and only the network is worth a retry.
  if (!platform.fileStore.hasFile(uri))
    throw new ORPCError('UNPROCESSABLE_CONTENT', { message: 'no file exists at uri' });

  const { status, body } = await tokenManager.sendWithToken(async (sessionToken) => {
    const headers = { Authorization: `Bearer ${sessionToken}`, 'Content-Type': contentType };
    try {
      return await platform.fileStore.uploadFile(uri, { url: apiUrl + path, headers, signal, onProgress });
    } catch (error) {
      throw new NetworkError('file upload got no response', { cause: error });
    }
  });
  if (status >= 200 && status < 300) return body;

  throw new ORPCError(ERROR_CODE_BY_STATUS[status] ?? 'SERVICE_UNAVAILABLE', {
    message: `file upload failed with status ${status}`,
  });
}
