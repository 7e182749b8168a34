import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Touchable } from '../../ui/Touchable.tsx';
import { Photo } from '../media/Photo.tsx';
import { PhotoViewer } from '../media/PhotoViewer.tsx';
import { PinMap } from './PinMap.tsx';
import { hasPhoto, type Pin } from './pins.ts';
import { usePhotoSource } from './use-photo-source.ts';

const HERO_TO_WINDOW_HEIGHT_RATIO = 0.5;
/** Fits the author, a note of four lines and the button. */
const NOTE_CONTENT_HEIGHT = 300;
const MAP_SPAN_METERS = 1400;

export function useHeroHeight(content: 'photo' | 'map'): number {
  const windowHeight = useWindowDimensions().height;
  const minHeight = Math.round(windowHeight * HERO_TO_WINDOW_HEIGHT_RATIO);
  return content === 'photo' ? minHeight : Math.max(minHeight, windowHeight - NOTE_CONTENT_HEIGHT);
}

/** The full-bleed top of Pin Detail: the photo, or the map of a pin without one. */
export function PinHero({ pin }: { pin: Pin }): ReactNode {
  const source = usePhotoSource(pin, 'full');
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  if (!hasPhoto(pin)) return <PinMap position={pin} spanMeters={MAP_SPAN_METERS} style={styles.fill} />;
  return (
    <>
      <Touchable aria-label="View photo" onPress={() => setIsViewerVisible(true)} style={styles.fill}>
        <Photo source={source} failureText="Couldn’t load the photo" style={styles.fill} />
      </Touchable>
      <PhotoViewer isVisible={isViewerVisible} source={source} onClose={() => setIsViewerVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
