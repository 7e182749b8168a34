import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../ui/Artwork.tsx';
import { ScreenTitle } from '../../ui/ScreenTitle.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';

export type StepProps = { onComplete: () => void };

export type StepContentProps = {
  artworkSource: number;
  artworkOverlay?: ReactNode;
  topic: string;
  title: string;
};

type StepLayoutProps = StepContentProps & { footer: ReactNode; children: ReactNode };

/** Keeps the overlay below the header when large text leaves the artwork no free height. */
const MIN_HEIGHT_WITH_OVERLAY = 220;

export function StepLayout({
  artworkSource,
  artworkOverlay,
  topic,
  title,
  footer,
  children,
}: StepLayoutProps): ReactNode {
  useAnnouncement(`${topic}. ${title}`);
  return (
    <ScrollScreen isFullBleed footer={footer}>
      <Artwork source={artworkSource} minHeight={artworkOverlay ? MIN_HEIGHT_WITH_OVERLAY : undefined}>
        {artworkOverlay}
      </Artwork>
      <View style={styles.content}>
        <Text variant="control" color="accent" style={styles.topic}>
          {topic}
        </Text>
        <ScreenTitle>{title}</ScreenTitle>
        {children}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screenMargin },
  topic: { marginBottom: -spacing.sm },
});
