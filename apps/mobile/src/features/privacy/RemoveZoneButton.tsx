import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { IconButton } from '../../ui/IconButton.tsx';

export function RemoveZoneButton({ onRemove }: { onRemove: () => void }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval(): void {
    setIsConfirming(false);
    onRemove();
  }

  return (
    <>
      <IconButton icon={Trash} label="Remove zone" color="danger" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Remove this zone?"
        message="New routes will no longer be hidden here. Everything it hid on your earlier routes stays hidden."
        confirmLabel="Remove"
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
