import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { useSessionStage } from './use-session-stage.ts';

/** The router ignores navigation to a guarded route, so each stage has its own start. */
const START_PATH_BY_STAGE = {
  signedOut: '/sign-in',
  profileSetup: '/profile-setup',
  onboarding: '/onboarding',
  signedIn: '/',
};

export function NotFoundScreen(): ReactNode {
  const startPath = START_PATH_BY_STAGE[useSessionStage()];
  return (
    <ScrollScreen>
      <EmptyState
        icon={Signpost}
        title="Wrong turn"
        message="This link doesn’t lead anywhere in Streetglow."
        action={{ label: 'Back to Streetglow', onPress: () => router.dismissTo(startPath) }}
      />
    </ScrollScreen>
  );
}
