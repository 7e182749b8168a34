import type { ReactNode } from 'react';
import { Header } from '../../ui/Header.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { PostsSection } from './PostsSection.tsx';
import { RouteEndsSection } from './RouteEndsSection.tsx';
import { UnsyncedEditsBanner } from './UnsyncedEditsBanner.tsx';
import { useDelayedEdits } from './use-delayed-edits.ts';
import { ZonesSection } from './ZonesSection.tsx';

export function PrivacyScreen(): ReactNode {
  const delayedEdits = useDelayedEdits();
  return (
    <ScrollScreen
      header={<Header title="Privacy" />}
      footer={delayedEdits.length > 0 && <UnsyncedEditsBanner edits={delayedEdits} />}
    >
      <ZonesSection />
      <RouteEndsSection />
      <PostsSection />
    </ScrollScreen>
  );
}
