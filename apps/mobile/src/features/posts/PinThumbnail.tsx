import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { colors } from '../../ui/tokens.ts';
import { Photo } from '../media/Photo.tsx';
import { hasPhoto, type Pin } from './pins.ts';
import { usePhotoSource } from './use-photo-source.ts';

type PinThumbnailProps = { pin: Pin; size: number; borderRadius: number; onSettled?: () => void };

/** The photo of a pin, or a note icon. */
export function PinThumbnail({ pin, size, borderRadius, onSettled }: PinThumbnailProps): ReactNode {
  const source = usePhotoSource(pin, 'thumbnail');
  const frameStyle = { width: size, height: size, borderRadius };
  if (hasPhoto(pin)) return <Photo source={source} style={frameStyle} onSettled={onSettled} />;
  return (
    <View style={[styles.note, frameStyle]}>
      <Icon icon={MessageSquareText} color="text" />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised },
});
