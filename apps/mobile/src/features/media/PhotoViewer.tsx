import type { ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Header } from '../../ui/Header.tsx';
import { colors } from '../../ui/tokens.ts';
import { Photo } from './Photo.tsx';

type PhotoViewerProps = { isVisible: boolean; source: ImageSource | null; onClose: () => void };

/** Shows a photo uncropped, on the whole screen. */
export function PhotoViewer({ isVisible, source, onClose }: PhotoViewerProps): ReactNode {
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photo"
      onRequestClose={onClose}
    >
      <View style={styles.background} onAccessibilityEscape={onClose}>
        <Header isFloating leading="close" onLeadingPress={onClose} />
        <Photo source={source} contentFit="contain" failureText="Couldn’t load the photo" style={styles.background} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ background: { flex: 1, backgroundColor: colors.background } });
