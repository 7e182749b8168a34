import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUserServices } from '../../data/services.ts';
import { Button } from '../../ui/Button.tsx';
import { HeroScreen } from '../../ui/HeroScreen.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { radii, spacing } from '../../ui/tokens.ts';
import { getFirstName } from '../friends/first-name.ts';
import { openComposer } from './composer/open-composer.ts';
import { OtherPinMenu } from './OtherPinMenu.tsx';
import { OwnPinMenu } from './OwnPinMenu.tsx';
import { getPinTitle } from './pin-labels.ts';
import { PinAuthorRow } from './PinAuthorRow.tsx';
import { PinHero, useHeroHeight } from './PinHero.tsx';
import { PinMap } from './PinMap.tsx';
import { PinNotice } from './PinNotice.tsx';
import { PinPlaceholder } from './PinPlaceholder.tsx';
import { hasPhoto, type Pin } from './pins.ts';
import { usePin } from './post-queries.ts';

const MAP_SPAN_METERS = 600;

export function PinScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { pin, query } = usePin(id);
  const heroHeight = useHeroHeight(pin && !hasPhoto(pin) ? 'map' : 'photo');
  const [isLeaving, setIsLeaving] = useState(false);

  function leaveScreen(): void {
    setIsLeaving(true);
    navigateBack();
  }

  if (!pin) return isLeaving ? <Screen /> : <PinPlaceholder query={query} />;

  const text = pin.text.trim();
  const menu = pin.draft ? (
    <OwnPinMenu draft={pin.draft} onDeleted={leaveScreen} />
  ) : (
    <OtherPinMenu pin={pin} onBlocked={leaveScreen} />
  );
  return (
    <HeroScreen hero={<PinHero pin={pin} />} heroHeight={heroHeight} title={getPinTitle(pin)} trailing={menu}>
      <PinAuthorRow pin={pin} />
      <PinNotice pin={pin} />
      {text ? (
        <Text selectable style={styles.text}>
          {text}
        </Text>
      ) : null}
      {hasPhoto(pin) && <PinMap position={pin} spanMeters={MAP_SPAN_METERS} style={styles.map} />}
      <PinAction pin={pin} />
    </HeroScreen>
  );
}

function PinAction({ pin: { author, draft, syncState } }: { pin: Pin }): ReactNode {
  const services = useUserServices();
  // The failure notice has its own actions.
  if (syncState === 'failed') return null;

  const action = draft
    ? { label: 'Edit pin', icon: Pencil, onPress: () => openComposer(services, draft) }
    : {
        label: `Message ${getFirstName(author)}`,
        icon: MessageCircle,
        onPress: () => router.navigate(`/conversation/${author.id}`),
      };
  return <Button variant="secondary" {...action} style={styles.action} />;
}

const styles = StyleSheet.create({
  text: { marginVertical: spacing.xs, fontSize: 18, lineHeight: 26 },
  map: { flexGrow: 1, height: 140, borderRadius: radii.card },
  action: { marginTop: 'auto' },
});
