import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '../../ui/Sheet.tsx';
import { formatPinCount } from './pin-labels.ts';
import { PinRow } from './PinRow.tsx';
import type { Pin } from './pins.ts';

/** Lists the pins at one position. It is hidden while `pins` is empty. */
export function PinListSheet({ pins, onClose }: { pins: Pin[]; onClose: () => void }): ReactNode {
  function openPin(pinId: string): void {
    onClose();
    router.navigate(`/pin/${pinId}`);
  }

  return (
    <Sheet isVisible={pins.length > 0} title={`${formatPinCount(pins.length)} here`} onClose={onClose}>
      <View>
        {pins.map((pin) => (
          <PinRow key={pin.id} pin={pin} onPress={() => openPin(pin.id)} />
        ))}
      </View>
    </Sheet>
  );
}
