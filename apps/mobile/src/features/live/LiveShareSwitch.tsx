import { useQuery } from '@tanstack/react-query';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useUserServices } from '../../data/services.ts';
import { Icon } from '../../ui/Icon.tsx';
import { SwitchRow } from '../../ui/SwitchRow.tsx';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';
import { getFriendListsQuery } from '../friends/friend-queries.ts';

type LiveShareSwitchProps = { isOn: boolean; onChange: (isOn: boolean) => void };

export function LiveShareSwitch({ isOn, onChange }: LiveShareSwitchProps): ReactNode {
  const { data: friendLists } = useQuery({ ...getFriendListsQuery(useUserServices()), enabled: isOn });
  const audienceText = useIsSmallScreen() ? 'Friends only, until you finish' : 'Friends only. Stops when you finish.';
  const hasNoAudience = isOn && friendLists?.friends.length === 0;
  return (
    <SwitchRow
      leading={<Icon icon={Radio} color={isOn ? 'success' : 'textSecondary'} />}
      title="Share live location"
      subtitle={hasNoAudience ? 'No friends to see it yet' : audienceText}
      value={isOn}
      onChange={onChange}
    />
  );
}
