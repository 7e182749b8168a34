import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { spacing } from './tokens.ts';

type SectionProps = { title: string; footnote?: string; children?: ReactNode };

export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="control" color="textSecondary">
        {title}
      </Text>
      {children}
      {footnote ? (
        <Text variant="footnote" color="textSecondary">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10, paddingBottom: spacing.xs } });
