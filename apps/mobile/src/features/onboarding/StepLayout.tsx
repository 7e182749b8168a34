import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';

export type StepProps = { onComplete: () => void };

type StepLayoutProps = { artwork: ReactNode; title: string; footer: ReactNode; children: ReactNode };

export function StepLayout({ artwork, title, footer, children }: StepLayoutProps): ReactNode {
  const isSmallScreen = useIsSmallScreen();
  useAnnouncement(title);
  return (
    <ScrollScreen isFullBleed footer={footer}>
      {artwork}
      <View style={styles.content}>
        <Text role="heading" variant={isSmallScreen ? 'heading' : 'title'}>
          {title}
        </Text>
        {children}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingHorizontal: spacing.screenMargin } });
