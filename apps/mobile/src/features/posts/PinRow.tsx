import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../data/services.ts';
import { formatAge, getDateContext } from '../../ui/date-format.ts';
import { Text } from '../../ui/Text.tsx';
import { radii, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { getAuthorName } from './pin-labels.ts';
import type { Pin } from './pins.ts';
import { PinStatusBadge } from './PinStatusBadge.tsx';
import { PinThumbnail } from './PinThumbnail.tsx';
import { VisibilityIcon } from './VisibilityIcon.tsx';

const THUMBNAIL_SIZE = 56;

export function PinRow({ pin, onPress }: { pin: Pin; onPress: () => void }): ReactNode {
  const age = formatAge(pin.createdAt, getDateContext(useServices().platform));
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <PinThumbnail pin={pin} size={THUMBNAIL_SIZE} borderRadius={radii.thumbnail} />
      <View style={styles.text}>
        <Text variant="callout" numberOfLines={2}>
          {pin.text.trim() || 'Photo'}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {`${age} · ${getAuthorName(pin)}`}
        </Text>
        <PinStatusBadge pin={pin} />
      </View>
      <VisibilityIcon visibility={pin.visibility} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
