import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text.tsx';
import { sizes } from './tokens.ts';
import { Touchable } from './Touchable.tsx';
import { useOpenUrl } from './use-open-url.ts';

export function WebLink({ label, url }: { label: string; url: string }): ReactNode {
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
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
