import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { getErrorCode } from '../../data/errors.ts';
import { UnavailableState } from '../../ui/UnavailableState.tsx';

/** BAD_REQUEST answers a link whose user id is malformed. */
export function isUserUnavailableError(error: Error | null): boolean {
  return ['NOT_FOUND', 'BAD_REQUEST'].includes(getErrorCode(error));
}

export function UserUnavailable(): ReactNode {
  return (
    <UnavailableState icon={UserRoundX} title="Account not available" message="You can’t see or message this person." />
  );
}
