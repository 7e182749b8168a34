import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../data/services.ts';
import { isAccountDeletedAtom, isSessionExpiredAtom } from '../../data/token-manager.ts';
import { Artwork } from '../../ui/Artwork.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { Text } from '../../ui/Text.tsx';
import { fontFamilies, spacing } from '../../ui/tokens.ts';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';
import { AppleSignInControl } from './AppleSignInControl.tsx';
import { EmailForm } from './EmailForm.tsx';
import { LegalLinks } from './LegalLinks.tsx';

/** Keeps the field's error and the button below it clear of the keyboard. */
const CARET_CLEARANCE = 130;

export function SignInScreen(): ReactNode {
  const { appleSignIn } = useServices().platform;
  const insets = useSafeAreaInsets();
  return (
    <ScrollScreen isFullBleed caretClearance={CARET_CLEARANCE} contentStyle={{ paddingBottom: insets.bottom }}>
      <Artwork source={require('../../../assets/sign-in.webp')}>
        <Text variant="footnote" color="textSecondary" allowFontScaling={false} style={styles.credit}>
          © OpenStreetMap
        </Text>
      </Artwork>
      <View style={styles.content}>
        <View style={styles.introduction}>
          <Headline />
          <Subtitle />
        </View>
        <EmailForm />
        {appleSignIn && <AppleSignInControl appleSignIn={appleSignIn} />}
        <LegalLinks />
      </View>
    </ScrollScreen>
  );
}

function Headline(): ReactNode {
  const headlineStyle = [styles.headline, useIsSmallScreen() && styles.smallHeadline];
  return (
    <Text role="heading" allowFontScaling={false} style={headlineStyle}>
      {'Run where\n'}
      <Text color="accent" style={headlineStyle}>
        the city glows
      </Text>
    </Text>
  );
}

/** The reason for a sign-out replaces the tagline, so that the form fits a small screen. */
function Subtitle(): ReactNode {
  const isAccountDeleted = useAtomValue(isAccountDeletedAtom);
  const isSessionExpired = useAtomValue(isSessionExpiredAtom);
  if (isAccountDeleted) {
    return <Banner icon={Check} tone="success" message="Your account was deleted." style={styles.banner} />;
  }
  if (isSessionExpired) {
    return <Banner icon={LogIn} message="Please sign in again. Nothing was lost." style={styles.banner} />;
  }
  return <Text color="textSecondary">Find the streets people love. Keep your own doorstep off the map.</Text>;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, marginTop: -spacing.sm, paddingHorizontal: spacing.screenMargin },
  introduction: { gap: spacing.sm, paddingBottom: spacing.sm },
  headline: { fontFamily: fontFamilies.numeral, fontSize: 52, lineHeight: 52, textTransform: 'uppercase' },
  smallHeadline: { fontSize: 40, lineHeight: 40 },
  banner: { marginTop: spacing.sm },
  credit: { fontSize: 10 },
});
