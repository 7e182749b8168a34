import type { ReactNode } from 'react';
import { Header } from '../../ui/Header.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { PostsSection } from './PostsSection.tsx';
import { RouteEndsSection } from './RouteEndsSection.tsx';
import { UnsyncedEditsNotice } from './UnsyncedEditsNotice.tsx';
import { ZonesSection } from './ZonesSection.tsx';

export function PrivacyScreen(): ReactNode {
  return (
    <ScrollScreen header={<Header title="Privacy" />}>
      <UnsyncedEditsNotice />
      <ZonesSection />
      <RouteEndsSection />
      <PostsSection />
    </ScrollScreen>
  );
}
