import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../data/services.ts';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { WebLink } from '../../ui/WebLink.tsx';

export function LegalLinks(): ReactNode {
  const { apiUrl } = useServices();
  return (
    <View style={[styles.row, styles.container]}>
      <Text variant="footnote" color="textSecondary" align="center">
        By continuing you accept the
      </Text>
      <View style={[styles.row, styles.links]}>
        <WebLink label="Terms" url={`${apiUrl}/terms`} />
        <Text variant="footnote" color="textSecondary">
          {'and '}
        </Text>
        <WebLink label="Privacy Policy" url={`${apiUrl}/privacy`} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  // The links' touch targets extend into this padding, so a wrapped sentence keeps its line spacing.
  container: { marginTop: -spacing.md, paddingVertical: spacing.md },
  links: { marginVertical: -spacing.md },
});
