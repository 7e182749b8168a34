import type { PrivacyZoneKind } from '@streetglow/core/privacy';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/account.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { StepLayout, type StepProps } from './StepLayout.tsx';

function openZoneEditor(kind: PrivacyZoneKind): void {
  router.navigate({ pathname: '/onboarding/zone', params: { kind } });
}

export function ZonesStep({ onComplete }: StepProps): ReactNode {
  const { zones } = useAccount();
  const hasHomeZone = zones.some((zone) => zone.kind === 'home');
  const hasWorkZone = zones.some((zone) => zone.kind === 'work');

  const zoneBadges = (
    <>
      {hasHomeZone && <Badge icon={ShieldCheck} tone="success" label="Home is hidden" />}
      {hasWorkZone && <Badge icon={ShieldCheck} tone="success" label="Work is hidden" />}
    </>
  );
  const footer = (
    <>
      {hasHomeZone ? (
        <Button label="Open the map" onPress={onComplete} />
      ) : (
        <Button label="Set home zone" onPress={() => openZoneEditor('home')} />
      )}
      {!hasWorkZone && <Button label="Set work zone" variant="secondary" onPress={() => openZoneEditor('work')} />}
      {hasWorkZone && !hasHomeZone && <Button label="Open the map" variant="secondary" onPress={onComplete} />}
    </>
  );
  return (
    <StepLayout
      artworkSource={require('../../../assets/onboarding-zones.webp')}
      artworkOverlay={zoneBadges}
      topic="Privacy"
      title={'Keep home\noff the map'}
      footer={footer}
    >
      <Text color="textSecondary">Whatever you record near home or work is cut before anyone else can see it.</Text>
    </StepLayout>
  );
}
