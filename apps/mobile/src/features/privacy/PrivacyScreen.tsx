import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { Header } from '../../ui/Header.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { Section } from '../../ui/Section.tsx';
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
      <Section title="People">
        <RowGroup>
          <ListRow icon={Ban} title="Blocked people" onPress={() => router.navigate('/blocked')} />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
