import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Numeral } from './Numeral.tsx';
import { ProgressBar } from './ProgressBar.tsx';
import { Text } from './Text.tsx';
import { spacing } from './tokens.ts';
import { useAnnouncement } from './use-announcement.ts';
import { useIsSmallScreen } from './use-is-small-screen.ts';

type ProgressPanelProps = {
  title: string;
  detail: string;
  /** From 0 to 1, or null before any progress is known. */
  fraction: number | null;
};

/** The main content of a screen that waits for one long task. It fills the free height. */
export function ProgressPanel({ title, detail, fraction }: ProgressPanelProps): ReactNode {
  const isSmallScreen = useIsSmallScreen();
  useAnnouncement(title);

  return (
    <View style={styles.panel}>
      {fraction !== null && (
        <View aria-hidden style={styles.percent}>
          <Numeral value={`${Math.floor(100 * fraction)}%`} size={isSmallScreen ? 'xl' : 'hero'} />
        </View>
      )}
      <ProgressBar label={title} fraction={fraction} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="callout" color="textSecondary" align="center" numberOfLines={2}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  percent: { alignItems: 'center' },
  text: { gap: spacing.xs, paddingVertical: spacing.sm },
});
