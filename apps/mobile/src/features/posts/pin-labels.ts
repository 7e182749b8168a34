import { getErrorCodeMessage } from '../../data/errors.ts';
import { PHOTO_ERROR_MESSAGES } from '../media/upload-photo.ts';
import type { Pin } from './pins.ts';

const UPLOAD_ERROR_MESSAGES = {
  ...PHOTO_ERROR_MESSAGES,
  CONFLICT: 'The people you picked are no longer your friends. Pick others.',
  UNPROCESSABLE_CONTENT: 'The photo is no longer available. Remove or replace it.',
};

export function getAuthorName({ author, draft }: Pin): string {
  return draft ? 'You' : author.displayName;
}

export function getPinTitle({ author, draft }: Pin): string {
  return draft ? 'Your pin' : `Pin by ${author.displayName}`;
}

export function getUploadErrorMessage(errorCode: string): string {
  return getErrorCodeMessage(errorCode, UPLOAD_ERROR_MESSAGES);
}

export function formatPinCount(count: number): string {
  return count === 1 ? '1 pin' : `${count} pins`;
}
