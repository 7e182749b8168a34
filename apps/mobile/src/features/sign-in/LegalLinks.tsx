import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../data/services.ts';
import { Text } from '../../ui/Text.tsx';
import { sizes, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useOpenUrl } from '../../ui/use-open-url.ts';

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

function WebLink({ label, url }: { label: string; url: string }): ReactNode {
  const openUrl = useOpenUrl();

  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.link}>
      <Text variant="footnote" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  // The links' touch targets extend into this padding, so a wrapped sentence keeps its line spacing.
  container: { marginTop: -spacing.md, paddingVertical: spacing.md },
  links: { marginVertical: -spacing.md },
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
