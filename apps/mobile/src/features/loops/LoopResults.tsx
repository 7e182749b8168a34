import type { ActivityType } from '@streetglow/core/activity';
import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapIcon from 'lucide-react-native/icons/map';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../data/device-hooks.ts';
import { getErrorMessage } from '../../data/errors.ts';
import { useRouteActions } from '../route-following/use-route-actions.ts';
import { FollowLoopButton } from './FollowLoopButton.tsx';
import type { DecodedLoop, LoopsQuery } from './loop-queries.ts';
import { LoopCards, LoopCardSkeletons } from './LoopCards.tsx';
import { LoopsMessage } from './LoopsMessage.tsx';

type LoopResultsProps = {
  query: LoopsQuery;
  type: ActivityType;
  selectedLoop: DecodedLoop | undefined;
  onSelect: (loop: DecodedLoop) => void;
};

const ERROR_MESSAGES = { TOO_MANY_REQUESTS: 'That was a lot of searches at once. Wait a minute and try again.' };

export function LoopResults({ query, type, selectedLoop, onSelect }: LoopResultsProps): ReactNode {
  const { followRoute } = useRouteActions();
  if (query.isError) return <SearchError error={query.error} onRetry={() => void query.refetch()} />;
  if (query.isPending) {
    return (
      <>
        <LoopCardSkeletons />
        <FollowLoopButton />
      </>
    );
  }
  if (!query.data.hasStreetData) {
    return (
      <LoopsMessage
        icon={MapIcon}
        title="No street map here yet"
        message="Streetglow can’t plan loops in this area. You can still record and light it up."
        action={{ label: 'Record without a loop', onPress: () => router.dismissTo('/record') }}
      />
    );
  }
  if (!selectedLoop) {
    return (
      <LoopsMessage
        icon={RouteOff}
        title="No loop of that length"
        message="Try another distance, or move the map and start somewhere else."
      />
    );
  }
  return (
    <>
      <LoopCards loops={query.data.loops} selectedLoop={selectedLoop} onSelect={onSelect} />
      <FollowLoopButton onPress={() => followRoute(selectedLoop.geometry, type)} />
    </>
  );
}

function SearchError({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const isOnline = useIsOnline();
  const action = { label: 'Retry', onPress: onRetry };
  if (!isOnline) {
    return (
      <LoopsMessage
        icon={CloudOff}
        tone="warning"
        title="You’re offline"
        message="Finding a loop needs a connection. The search runs once you’re back online."
        action={action}
      />
    );
  }
  return (
    <LoopsMessage
      icon={CloudAlert}
      tone="warning"
      title="Couldn’t find loops"
      message={getErrorMessage(error, ERROR_MESSAGES)}
      action={action}
    />
  );
}
