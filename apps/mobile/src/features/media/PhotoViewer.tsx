import type { ImageSource } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { Header } from '../../ui/Header.tsx';
import { StatusBarScrim } from '../../ui/StatusBarScrim.tsx';
import { colors } from '../../ui/tokens.ts';
import { useModalVisibility } from '../../ui/use-modal-visibility.ts';
import { Photo } from './Photo.tsx';

type PhotoViewerProps = { isVisible: boolean; source: ImageSource | null; onClose: () => void };

const MAX_ZOOM_SCALE = 4;

/** Shows a photo uncropped, on the whole screen. A pinch or a double tap zooms. */
export function PhotoViewer({ isVisible, source, onClose }: PhotoViewerProps): ReactNode {
  const isModalVisible = useModalVisibility(isVisible);
  return (
    <Modal
      visible={isModalVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photo"
      onRequestClose={onClose}
    >
      {/* An Android modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
        <Header isFloating leading="close" onLeadingPress={onClose} />
        <ZoomablePhoto source={source} />
        <StatusBarScrim />
      </GestureHandlerRootView>
    </Modal>
  );
}

function ZoomablePhoto({ source }: { source: ImageSource | null }): ReactNode {
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(windowSize.width / windowSize.height);
  return (
    <ResumableZoom extendGestures maxScale={MAX_ZOOM_SCALE}>
      <Photo
        source={source}
        isZoomable
        failureText="Couldn’t load the photo"
        onLoad={({ width, height }) => setAspectRatio(width / height)}
        style={[styles.photo, fitContainer(aspectRatio, windowSize)]}
      />
    </ResumableZoom>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  photo: { backgroundColor: colors.background },
});
