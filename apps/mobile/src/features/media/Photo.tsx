import { Image, type ImageLoadEventData, type ImageSource } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../data/services.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, spacing } from '../../ui/tokens.ts';

type PhotoProps = {
  /** Null shows the placeholder. */
  source: ImageSource | null;
  /** Shows the whole image at its full resolution, instead of filling the frame. */
  isZoomable?: boolean;
  /** Shown below the icon of a failed image, where there is room for it. */
  failureText?: string;
  style?: StyleProp<ViewStyle>;
  /** Called after the image has loaded or failed. */
  onSettled?: () => void;
  onLoad?: (size: { width: number; height: number }) => void;
};

/** A failed image is loaded again when its source or the connectivity changes. */
export function Photo({ source, isZoomable = false, failureText, style, onSettled, onLoad }: PhotoProps): ReactNode {
  const { connectivity } = useServices().platform;
  const [failedSource, setFailedSource] = useState<ImageSource | null>(null);
  const hasFailed = source !== null && source === failedSource;
  useEffect(() => connectivity.subscribeToChanges(() => setFailedSource(null)), [connectivity]);

  function handleLoad(event: ImageLoadEventData): void {
    onLoad?.(event.source);
    onSettled?.();
  }

  function handleError(): void {
    setFailedSource(source);
    onSettled?.();
  }

  return (
    <View accessible role="img" aria-label={hasFailed ? 'Photo unavailable' : 'Photo'} style={[styles.frame, style]}>
      {hasFailed && <Icon icon={ImageOff} color="textSecondary" />}
      {hasFailed && failureText ? (
        <Text variant="caption" color="textSecondary">
          {failureText}
        </Text>
      ) : null}
      {source && !hasFailed && (
        <Image
          source={source}
          contentFit={isZoomable ? 'contain' : 'cover'}
          allowDownscaling={!isZoomable}
          cachePolicy="memory-disk"
          onLoad={handleLoad}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
});
