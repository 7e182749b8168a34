import type { ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar.tsx';
import { useMediaSource } from './use-media-source.ts';

type UserAvatarProps = {
  /** A `UserSummary`, a `Profile` or the `Account`. */
  user: { id: string; displayName: string | null; avatarKey: string | null };
  size?: number;
  isOnline?: boolean;
};

export function UserAvatar({ user, size, isOnline }: UserAvatarProps): ReactNode {
  const source = useMediaSource(user.avatarKey, 'thumbnail');
  return <Avatar userId={user.id} name={user.displayName ?? ''} size={size} source={source} isOnline={isOnline} />;
}
