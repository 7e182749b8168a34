import type { UserSummary } from '@streetglow/api/contracts/profiles';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow.tsx';
import { UserAvatar } from '../media/UserAvatar.tsx';
import { usePresence } from './friend-queries.ts';

type UserRowProps = { user: UserSummary; onPress?: () => void; actions?: ReactNode };

export const USER_ROW_AVATAR_SIZE = 48;

export function UserRow({ user, onPress, actions }: UserRowProps): ReactNode {
  const presence = usePresence(user.id);
  return (
    <ListRow
      leading={<UserAvatar user={user} size={USER_ROW_AVATAR_SIZE} isOnline={presence?.isOnline} />}
      title={user.displayName}
      subtitle={presence?.isRecording ? 'Recording now' : `@${user.handle}`}
      subtitleColor={presence?.isRecording ? 'success' : 'textSecondary'}
      numberOfLines={1}
      onPress={onPress}
      actions={actions}
    />
  );
}
